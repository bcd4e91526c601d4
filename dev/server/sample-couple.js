import { randomBytes } from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
  SECOND_MS,
  toInstant,
  getWallClock,
} from '@kissmile/core';
import { driveThroughTown } from '../town.js';
import { pairUp, signIn } from './api-user.js';
import { addSampleCards, addSampleEvents } from './sample-cards-and-events.js';
import { addSampleCoupons } from './sample-coupons.js';
import { addSampleCycleLog } from './sample-cycle-log.js';
import { addSamplePhotoRequest, addSampleShopping } from './sample-shopping.js';

const HOME = { label: 'Home', lat: 45.002, lng: 9.993 };
const OFFICE = { label: 'The office', lat: 45.018, lng: 10.017 };
const STATION = { label: 'Central Station', lat: 45.012, lng: 10.026 };
const AIRPORT = { label: 'Airport, Terminal 2', lat: 45.052, lng: 9.933 };
const POOL = { label: 'Swimming pool', lat: 44.99, lng: 10.008 };
const CINEMA = { label: 'Roxy Cinema', lat: 45.024, lng: 9.981 };

const RIDES = [
  { daysAgo: 40, hour: 18, driver: 'theo', from: OFFICE, note: 'By the side door.' },
  {
    daysAgo: 33,
    hour: 23,
    driver: 'maya',
    from: AIRPORT,
    note: 'Landed! Just waiting for my bag.',
  },
  { daysAgo: 24, hour: 19, driver: 'theo', from: POOL, isRain: true },
  {
    daysAgo: 16,
    hour: 17,
    driver: 'maya',
    from: STATION,
    declined: 'Stuck in a meeting, so sorry!',
  },
  {
    daysAgo: 9,
    hour: 22,
    driver: 'theo',
    from: CINEMA,
    isRain: true,
    note: 'No umbrella, of course.',
  },
  { daysAgo: 2, hour: 18, driver: 'maya', from: STATION },
];

/** Adds a couple with six weeks of history. It leaves `clock` in the past. */
async function addCoupleWithHistory(stack, clock, timeZone) {
  const today = Date.now();
  const travelTo = ({ daysAgo, hour }) =>
    clock.set(today - daysAgo * DAY_MS + (hour - getWallClock(today, timeZone).hour) * HOUR_MS);
  const tag = randomBytes(3).toString('hex');

  travelTo({ daysAgo: 41, hour: 20 });
  const maya = await signIn(stack, `maya.${tag}@example.com`, {
    nickname: 'Maya',
    gender: 'female',
    birthday: '1996-04-18',
    timeZone,
  });
  const theo = await signIn(stack, `theo.${tag}@example.com`, {
    nickname: 'Theo',
    gender: 'male',
    birthday: '1994-10-02',
    timeZone,
  });
  await pairUp(maya, theo);
  await maya.patch('/couple', { startDate: '2024-09-14' });

  for (const ride of RIDES) {
    travelTo(ride);
    await liveRide(clock, ride, ride.driver === 'theo' ? [maya, theo] : [theo, maya]);
  }
  await addSampleShopping({ maya, theo }, travelTo);
  await addSampleCards({ maya, theo }, travelTo);
  return { maya, theo };
}

/** Adds a couple with rows of every kind, through the API. Returns their addresses. */
export async function addSampleCouple(stack, clock, timeZone) {
  const { offsetMs } = clock;
  const { maya, theo } = await addCoupleWithHistory(stack, clock, timeZone).finally(() => {
    clock.offsetMs = offsetMs;
  });
  await addSampleEvents({ maya, theo }, timeZone);
  await addSampleCycleLog({ maya, theo }, timeZone);
  await addSampleCoupons({ maya, theo });
  for (const person of [maya, theo]) {
    await person.post('/places', HOME);
    await person.post('/places', { ...(person === maya ? OFFICE : STATION), label: 'Work' });
    await person.patch('/medals', { celebratedCodes: ['first_ride'] });
    const { items } = await person.get('/notifications');
    await person.patch('/notifications', { ids: items.map(({ id }) => id), mark: 'read' });
  }

  await addSamplePhotoRequest(theo);
  await ask(maya, { from: OFFICE, note: 'I have two heavy boxes today.' });
  return [maya.email, theo.email];
}

const ask = (requester, { from, note }) =>
  requester.post('/tasks', {
    kind: 'pickup',
    pickup: from,
    destination: HOME,
    wantedAt: toInstant(Date.now() + 20 * MINUTE_MS),
    note,
  });

async function liveRide(clock, ride, [requester, helper]) {
  const { id } = await ask(requester, ride);
  const step = (action, extra) => helper.patch(`/tasks/${id}`, { action, ...extra });
  if (ride.declined) return step('decline', { reason: ride.declined });

  await step('accept');
  clock.advance(20 * MINUTE_MS);
  await step('start', { isRain: ride.isRain });
  const points = driveThroughTown(ride.from, HOME).map((fix, seq) => ({
    ...fix,
    seq,
    t: toInstant(Date.now() + fix.t * SECOND_MS),
  }));
  clock.set(points.at(-1).t);
  while (points.length > 0)
    await helper.post(`/routes/${id}/points`, { points: points.splice(0, LIMITS.pointsPerBatch) });
  await step('complete');
}

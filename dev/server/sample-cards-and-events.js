import { addCalendarDays, getInstantAt, getWallClock } from '@kissmile/core';

const PAST_CARDS = [
  {
    daysAgo: 32,
    sender: 'theo',
    kind: 'thanks',
    sticker: '🤗',
    body: 'You came all the way to the airport at midnight. I owe you breakfast.',
  },
  {
    daysAgo: 14,
    sender: 'maya',
    kind: 'bottle',
    body: 'Somebody thinks you look very good in that green jumper.',
  },
  {
    daysAgo: 8,
    sender: 'maya',
    kind: 'thanks',
    sticker: '💋',
    body: 'For rescuing me from the rain, and for warming the seat first.',
  },
];

/** Adds cards that have been read, and one unread card for each partner. */
export async function addSampleCards(users, setSampleTime) {
  for (const { daysAgo, sender, ...fields } of PAST_CARDS) {
    setSampleTime({ daysAgo, hour: 9 });
    const { id } = await users[sender].post('/cards', fields);
    setSampleTime({ daysAgo, hour: 20 });
    await (sender === 'maya' ? users.theo : users.maya).patch(`/cards/${id}`, { read: true });
  }
  setSampleTime({ daysAgo: 1, hour: 12 });
  await users.theo.post('/cards', {
    kind: 'bottle',
    body: 'You are the best part of somebody’s day.',
  });
  await users.maya.post('/cards', {
    kind: 'thanks',
    sticker: '💐',
    body: 'The chocolate lasted four minutes. The feeling lasted all week.',
  });
}

export async function addSampleEvents({ maya, theo }, timeZone) {
  const today = getWallClock(Date.now(), timeZone).date;
  const getStartAt = (dayOffset, time) =>
    getInstantAt(addCalendarDays(today, dayOffset), time, timeZone);

  await maya.post('/events', {
    title: 'Film night',
    startAt: getStartAt(-16, '20:30'),
    repeat: 'weekly',
    reminders: [60],
  });
  await theo.post('/events', {
    title: 'Dinner by the river',
    startAt: getStartAt(2, '19:30'),
    reminders: [60, 1440],
    note: 'The table by the window is booked.',
  });
  await theo.post('/events', {
    title: 'Pay the rent',
    type: 'reminder',
    startAt: addCalendarDays(today, 9),
    repeat: 'monthly',
    reminders: [1440],
  });
  await maya.post('/events', {
    title: 'The day we moved in',
    type: 'anniversary',
    startAt: addCalendarDays(today, 17 - 365),
    repeat: 'yearly',
    reminders: [1440],
  });
}

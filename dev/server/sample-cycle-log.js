import { addCalendarDays, getWallClock } from '@kissmile/core';

const START_OFFSETS_DAYS = [-151, -123, -93, -66, -37, -8];
const PERIOD_DAYS = [
  { flow: 'medium', symptoms: ['cramps', 'fatigue'] },
  { flow: 'heavy', symptoms: ['cramps', 'backache'], note: 'Hot-water bottle and a film.' },
  { flow: 'medium' },
  { flow: 'light' },
  { flow: 'light' },
];

export async function addSampleCycleLog({ maya, theo }, timeZone) {
  const today = getWallClock(Date.now(), timeZone).date;
  await theo.patch('/me', { proxyMode: true });
  for (const startOffset of START_OFFSETS_DAYS) {
    for (const [dayIndex, fields] of PERIOD_DAYS.entries()) {
      const author = fields.flow === 'heavy' ? theo : maya;
      const date = addCalendarDays(today, startOffset + dayIndex);
      await author.post('/cycle-days', { ...fields, ownerId: maya.id, date });
    }
  }
  await maya.post('/cycle-days', { date: addCalendarDays(today, -1), symptoms: ['headache'] });
}

import { driveThroughTown } from '../town.js';
import { clock } from './server.js';

const MOST_STRETCHES = 60;
const PAUSE_MS = 200;

export function fixesBetweenPins(pins) {
  const [from, to] = ['pickup', 'destination'].map((end) => pins.find(({ id }) => id === end));
  if (!from || !to) throw new Error('Open a ride on this phone first.');
  return driveThroughTown(from, to);
}

export async function fixesInFile(file) {
  const { fixes } = JSON.parse(await file.text());
  if (!fixes?.length) throw new Error('The file needs "fixes": [{ t, lat, lng, accuracyM }].');
  return fixes;
}

/** Moves the phone along a recording, whose `t` is in seconds, and the clock along with it. */
export async function playDrive(phone, recording, report) {
  const startMs = clock.now() + 1000;
  const fixes = recording.map((fix) => ({ ...fix, t: Math.round(startMs + fix.t * 1000) }));
  const stretchLength = Math.ceil(fixes.length / MOST_STRETCHES);
  for (let done = 0; done < fixes.length; done += stretchLength) {
    report(`Driving: ${Math.round((100 * done) / fixes.length)}%`);
    const stretch = fixes.slice(done, done + stretchLength);
    await clock.moveTo(Math.max(clock.now(), stretch.at(-1).t));
    // Not awaited: a phone keeps moving while the app waits for a hanging network.
    phone.moveThrough(stretch);
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }
  report('Drive finished');
}

import { metresBetween } from './geo.js';
import { HOUR_MS, SECOND_MS, toInstant } from './time.js';

export const MAX_RECORDING_MS = 6 * HOUR_MS;

const MAX_ACCURACY_M = 50;
const POINT_EVERY_M = 20;
const POINT_EVERY_MS = 10 * SECOND_MS;
const MAX_SPEED_MPS = 70;

/** Phones report an unknown accuracy as zero or less. */
export const isAccurate = ({ accuracyM }) => accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;

const isDrivable = (from, to) =>
  metresBetween(from, to) <= (MAX_SPEED_MPS * (to.t - from.t)) / SECOND_MS;

/**
 * A sampler turns fixes `{ t (epoch ms), lat, lng, accuracyM }` into route points. It is plain
 * data, so that a ride survives the app being killed. `doubted` holds fixes that no earlier fix
 * vouches for: the first of a ride, or one after a jump. They count once travel goes on from them.
 */
export function newSampler(startedAtMs, nextSeq = 0) {
  return { nextSeq, seenUntil: startedAtMs - 1, lastPoint: null, lastTrusted: null, doubted: [] };
}

export function sampleFixes(before, fixes) {
  const run = { sampler: { ...before }, points: [] };
  const { sampler } = run;
  for (const fix of fixes.filter(isAccurate).sort((a, b) => a.t - b.t)) {
    if (fix.t <= sampler.seenUntil) continue;
    sampler.seenUntil = fix.t;
    const confirmed = sampler.doubted.find((earlier) => isDrivable(earlier, fix));
    if (confirmed) trust(run, confirmed);

    if (sampler.lastTrusted && isDrivable(sampler.lastTrusted, fix)) trust(run, fix);
    // With nothing trusted yet, either of two fixes that disagree may be the good one.
    else sampler.doubted = sampler.lastTrusted ? [fix] : [...sampler.doubted.slice(-1), fix];
  }
  return run;
}

/** The points still owed when recording ends: a ride's only fix has nothing to contradict it. */
export function lastPoints(sampler) {
  const run = { sampler: { ...sampler }, points: [] };
  if (!sampler.lastTrusted && sampler.doubted.length > 0) trust(run, sampler.doubted[0]);
  return run.points;
}

function trust({ sampler, points }, fix) {
  const { lastPoint } = sampler;
  sampler.lastTrusted = fix;
  sampler.doubted = [];
  const hasMoved = !lastPoint || metresBetween(lastPoint, fix) >= POINT_EVERY_M;
  if (!hasMoved && fix.t - lastPoint.t < POINT_EVERY_MS) return;

  // Repeating the last position keeps a parked car's jitter out of the distance.
  const { lat, lng } = hasMoved ? fix : lastPoint;
  sampler.lastPoint = { lat, lng, t: fix.t };
  points.push({
    seq: sampler.nextSeq++,
    // A centimetre is plenty, and short numbers keep a long offline ride small.
    lat: Number(lat.toFixed(7)),
    lng: Number(lng.toFixed(7)),
    t: toInstant(fix.t),
    accuracyM: Math.ceil(fix.accuracyM),
  });
}

const RealDate = Date;
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Replaces the global `Date` with one that runs `offsetMs()` ahead of the real time. */
export function shiftDate(offsetMs) {
  const now = () => RealDate.now() + offsetMs();
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, values, newTarget) =>
      Reflect.construct(target, values.length > 0 ? values : [now()], newTarget),
    get: (target, property) => (property === 'now' ? now : target[property]),
  });
}

// Node runs a timeout above MAX_TIMEOUT_MS after 1 ms. When the clock moves back by more than
// that, graphile-worker's cron loop would request one such timeout after another.
function clampTimeouts() {
  globalThis.setTimeout = new Proxy(setTimeout, {
    apply: (target, _, [callback, delayMs = 0, ...values]) =>
      target(callback, Math.min(delayMs, MAX_TIMEOUT_MS), ...values),
  });
}

export function createMovableClock() {
  const clock = {
    offsetMs: 0,
    advance: (millis) => (clock.offsetMs += millis),
    set: (time) => (clock.offsetMs = new RealDate(time) - RealDate.now()),
  };
  shiftDate(() => clock.offsetMs);
  clampTimeouts();
  return clock;
}

const RealDate = Date;

/** Replaces the global `Date` with one that runs `offsetMs()` ahead of the real time. */
export function shiftDate(offsetMs) {
  const now = () => RealDate.now() + offsetMs();
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, values, newTarget) =>
      Reflect.construct(target, values.length > 0 ? values : [now()], newTarget),
    get: (target, property) => (property === 'now' ? now : target[property]),
  });
}

export function createMovableClock() {
  const clock = {
    offsetMs: 0,
    advance: (millis) => (clock.offsetMs += millis),
    set: (time) => (clock.offsetMs = new RealDate(time) - RealDate.now()),
    reset: () => (clock.offsetMs = 0),
  };
  shiftDate(() => clock.offsetMs);
  return clock;
}

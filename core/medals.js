/** `counts` names the ride total that a medal follows; `goal` is in that total's unit. */
export const MEDALS = [
  { code: 'first_ride', counts: 'rides', goal: 1, coins: 20 },
  { code: 'hundred_km', counts: 'distanceM', goal: 100_000, coins: 50 },
  { code: 'night_owl', counts: 'nightRides', goal: 10, coins: 30 },
  { code: 'rainmaker', counts: 'rainRides', goal: 10, coins: 30 },
];

export const NO_RIDES = { rides: 0, distanceM: 0, nightRides: 0, rainRides: 0 };

/** Adds a completed ride to a person's totals and names the medals whose goal it crosses. */
export function countRide(before, { distanceM, isNight, isRain }) {
  const totals = {
    rides: before.rides + 1,
    distanceM: before.distanceM + distanceM,
    nightRides: before.nightRides + Number(isNight),
    rainRides: before.rainRides + Number(isRain),
  };
  const unlocked = MEDALS.filter(
    ({ counts, goal }) => before[counts] < goal && totals[counts] >= goal,
  );
  return { totals, unlocked };
}

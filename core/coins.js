import { getWallClock } from './time.js';

export const RIDE_COINS = { base: 10, perKm: 2, night: 5, rain: 5, cap: 100 };

export const SHOPPING_COINS = 5;

export function isNightAt(time, timeZone) {
  const { hour } = getWallClock(time, timeZone);
  return hour >= 22 || hour < 6;
}

export function rideCoins({ distanceM, isNight, isRain }) {
  const parts = {
    base: RIDE_COINS.base,
    distance: Math.floor(distanceM / 1000) * RIDE_COINS.perKm,
    night: isNight ? RIDE_COINS.night : 0,
    rain: isRain ? RIDE_COINS.rain : 0,
  };
  const sum = parts.base + parts.distance + parts.night + parts.rain;
  return { ...parts, total: Math.min(sum, RIDE_COINS.cap), capped: sum > RIDE_COINS.cap };
}

import { completedRide } from './rides.js';
import { newCouple } from './stack.js';

/** Ben has 100 coins, and Ana offers a coupon for 80. */
export async function createCoupleWithCoupon(stack) {
  const couple = await newCouple(stack);
  // 10 for the ride, 70 for 35 km and 20 for the First Ride medal.
  await completedRide(couple, { metres: 35_500 });
  const coupon = await couple.ana.post('/coupons', { title: 'Breakfast in bed', price: 80 });
  return { ...couple, coupon };
}

export const getBalance = async (user) => (await user.get('/coins')).balance;

import { pairUp, signIn } from '../../dev/server/api-user.js';
import { newEmail } from './stack.js';

/** Ana is female, and Ben is male with proxy mode on. */
export async function createProxyCouple(stack, { anaTimeZone = 'UTC', benTimeZone = 'UTC' } = {}) {
  const [ana, ben] = await Promise.all([
    signIn(stack, newEmail(), { nickname: 'Ana', gender: 'female', timeZone: anaTimeZone }),
    signIn(stack, newEmail(), {
      nickname: 'Ben',
      gender: 'male',
      timeZone: benTimeZone,
      proxyMode: true,
    }),
  ]);
  return { ana, ben, couple: await pairUp(ana, ben) };
}

export async function logFlow(owner, dates) {
  for (const date of dates) await owner.post('/cycle-days', { date, flow: 'medium' });
}

export const getCycleLog = (viewer, owner = viewer) =>
  viewer.get(`/cycle-days?ownerId=${owner.id}`);

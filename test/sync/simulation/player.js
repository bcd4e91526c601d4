import { setImmediate as nextTurn } from 'node:timers/promises';
import { headlessPhone } from '../../support/headless-phone.js';

const NO_MISHAPS = { lostReplies: 0, lostCalls: 0, writesUntilCrash: 0 };
const BLOCKED_SOCKET = { addEventListener() {}, close() {} };

/**
 * One partner in a simulated history: a phone whose calls and disk can be made to fail, and a
 * record of every write that ever reached that disk.
 */
export function createPlayer(stack, { person, signedInDisk }) {
  const mishaps = { ...NO_MISHAPS };
  const everStored = new Map();
  let callsUnderWay = 0;
  let crashCount = 0;
  let isDead = true;

  async function send({ method, url, params, data, headers }) {
    const isWrite = method !== 'get';
    if (mishaps.lostCalls > 0 && mishaps.lostCalls--) throw new Error('Call lost');
    const query = Object.fromEntries(Object.entries({ ...params }).filter(([, value]) => value));
    callsUnderWay++;
    const answer = await stack.app.inject({
      method,
      url,
      query,
      body: data,
      headers: headers.toJSON(),
    });
    callsUnderWay--;
    if (isWrite && mishaps.lostReplies > 0 && mishaps.lostReplies--) throw new Error('Reply lost');
    return { status: answer.statusCode, data: answer.body };
  }

  function survivesWrite() {
    if (--mishaps.writesUntilCrash !== 0) return true;
    isDead = true;
    crashCount++;
    phone.killApp();
    return false;
  }

  const contents = new Map(signedInDisk);
  const disk = {
    get: (key) => contents.get(key),
    keys: () => contents.keys(),
    delete: (key) => survivesWrite() && contents.delete(key),
    set(key, json) {
      if (!survivesWrite()) return;
      contents.set(key, json);
      if (key.includes('/outbox/')) everStored.set(key, JSON.parse(json));
    },
  };
  const phone = headlessPhone(stack, {
    disk,
    transport: { send, openSocket: () => BLOCKED_SOCKET },
  });

  return {
    person,
    phone,
    mishaps,
    writes: () => [...everStored.values()],
    crashCount: () => crashCount,
    restart: () => (isDead = true),

    endMishaps() {
      Object.assign(mishaps, NO_MISHAPS);
      phone.set({ network: 'online' });
    },

    /** Reopens the app if it died, and waits until it has nothing left to do for now. */
    async settle() {
      do {
        if (isDead) phone.launch();
        isDead = false;
        await nextTurn();
      } while (isDead || callsUnderWay > 0);
    },
  };
}

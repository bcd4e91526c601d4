import { MINUTE_MS, SECOND_MS } from '@kissmile/core';
import { v4 as newId } from 'uuid';

// For how long sending the same thing again is a repeat: a double tap, or a retry of a lost reply.
const REPEAT_MS = { afterSuccess: 2 * SECOND_MS, afterFailure: MINUTE_MS };

/** The app's one way to reach the partner's phone, and to be reached while it is open. */
export function createPushGateway({ api, live }) {
  let last = null;

  async function send(userId, payload) {
    const content = JSON.stringify([userId, payload]);
    const isRepeat = last?.content === content && Date.now() < last.repeatsUntil;
    const key = isRepeat ? last.key : newId();
    const attempt = { content, key, repeatsUntil: Date.now() + REPEAT_MS.afterFailure };
    last = attempt;
    const headers = { 'Idempotency-Key': key };
    await api.request({ method: 'POST', url: '/notify', data: { userId, payload }, headers });
    attempt.repeatsUntil = Date.now() + REPEAT_MS.afterSuccess;
  }

  return {
    register: ({ token, platform }) =>
      api.request({ method: 'PUT', url: '/push-token', data: { token, platform } }),
    send,
    onReceive: (handler) => live.on('notification', ({ notification }) => handler(notification)),
  };
}

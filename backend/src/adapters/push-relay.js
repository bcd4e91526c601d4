import { SECOND_MS } from '@kissmile/core';
import { DeliveryError } from '../support/delivery-error.js';
import { callService } from './call-service.js';

// How APNs and FCM, through Gorush's log, say that a token will never work again.
const DEAD_TOKEN = /unregistered|not.?registered|BadDeviceToken|entity was not found/i;

const toSeconds = (timeMs) => Math.max(0, Math.floor(timeMs / SECOND_MS));

/**
 * Sends through Gorush, in the shapes that expo-notifications reads. The notification's id is
 * its collapse id or tag, so a second copy replaces the first on the phone.
 */
export function createPushRelay(relayUrl, bundleId) {
  const url = `${relayUrl.replace(/(\/api\/push)?\/*$/, '')}/api/push`;
  const shapes = {
    ios: ({ title, message, data, expiryMs, shouldWakeApp }) => ({
      platform: 1,
      topic: bundleId,
      push_type: 'alert',
      collapse_id: data.id,
      // Android needs no such flag, because every data message runs the app's push task.
      content_available: shouldWakeApp,
      expiration: Number.isFinite(expiryMs) ? toSeconds(expiryMs) : undefined,
      sound: 'default',
      title,
      message,
      data: { body: data },
    }),
    android: ({ title, message, data, expiryMs }) => ({
      platform: 2,
      priority: 'high',
      android: Number.isFinite(expiryMs)
        ? { ttl: `${toSeconds(expiryMs - Date.now())}s` }
        : undefined,
      data: { title, message, channelId: 'partner', tag: data.id, body: JSON.stringify(data) },
    }),
  };

  // These only run the app's push task. APNs and FCM reserve high priority for pushes that show.
  const silentShapes = {
    ios: ({ data }) => ({
      platform: 1,
      topic: bundleId,
      push_type: 'background',
      priority: 'normal',
      content_available: true,
      data: { body: data },
    }),
    android: ({ data }) => ({
      platform: 2,
      priority: 'normal',
      data: { body: JSON.stringify(data) },
    }),
  };

  return {
    // One token a request, because Gorush masks the token in its report of a failure.
    async send({ token, platform }, content) {
      const createShape = (content.isSilent ? silentShapes : shapes)[platform];
      const answer = await callService('Push relay', url, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          notifications: [{ tokens: [token], ...createShape(content) }],
        }),
      });
      if (!answer.ok) throw new DeliveryError(`Push relay refused with status ${answer.status}`);
      const failure = JSON.parse(answer.text).logs?.find(({ type }) => type === 'failed-push');
      if (!failure) return;
      throw new DeliveryError(`Push relay could not deliver to ${platform}`, {
        isRecipientRefused: DEAD_TOKEN.test(failure.error),
      });
    },
  };
}

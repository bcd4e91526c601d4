import { setTimeout as sleep } from 'node:timers/promises';
import { DeliveryError } from '../support/delivery-error.js';
import { callService, DELIVERY_TIMEOUT_MS } from './call-service.js';

const BUSY = 503;
const NO_ROUTE = 412;
const BUSY_PAUSE_MS = 300;

/** Sends through a Kannel- or Jasmin-style URL that holds `{to}` and `{text}`. */
export function createSmsGateway(template) {
  return {
    async send(message) {
      const url = template.replace(/\{(to|text)\}/g, (_, field) =>
        encodeURIComponent(message[field]),
      );
      const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
      let answer = await callService('SMS gateway', url, { signal });
      if (answer.status === BUSY) {
        await sleep(BUSY_PAUSE_MS);
        answer = await callService('SMS gateway', url, { signal });
      }
      if (answer.ok && !answer.text.startsWith('Error')) return;
      throw new DeliveryError(`SMS gateway refused with status ${answer.status}`, {
        isRecipientRefused: answer.status === NO_ROUTE,
      });
    },
  };
}

import { setTimeout as sleep } from 'node:timers/promises';
import { DeliveryError } from '../support/delivery-error.js';
import { callService } from './call-service.js';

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
      let answer = await callService('SMS gateway', url);
      if (answer.status === BUSY) {
        await sleep(BUSY_PAUSE_MS);
        answer = await callService('SMS gateway', url);
      }
      if (answer.ok && !answer.text.startsWith('Error')) return;
      throw new DeliveryError(`SMS gateway refused with status ${answer.status}`, {
        isRecipientRefused: answer.status === NO_ROUTE,
      });
    },
  };
}

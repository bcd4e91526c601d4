import { setTimeout as sleep } from 'node:timers/promises';
import nodemailer from 'nodemailer';
import { DeliveryError } from '../support/delivery-error.js';
import { DELIVERY_TIMEOUT_MS } from './call-service.js';

async function rejectAfterTimeout() {
  await sleep(DELIVERY_TIMEOUT_MS, undefined, { ref: false });
  throw new DeliveryError(`SMTP failed: not finished after ${DELIVERY_TIMEOUT_MS} ms`);
}

export function createSmtpMail(url, from) {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: DELIVERY_TIMEOUT_MS,
    greetingTimeout: DELIVERY_TIMEOUT_MS,
    socketTimeout: DELIVERY_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      // As an object the address is taken whole, not parsed as a list of recipients.
      const delivery = transport
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .catch((error) => {
          throw new DeliveryError(`SMTP failed: ${error.code} at ${error.command}`, {
            isRecipientRefused: error.command === 'RCPT TO' && error.responseCode >= 500,
          });
        });
      // nodemailer's timeouts apply to each step of the exchange, not to the whole.
      await Promise.race([delivery, rejectAfterTimeout()]);
    },
  };
}

import nodemailer from 'nodemailer';
import { DeliveryError } from '../support/delivery-error.js';

// The phone gives up after 10 s, and should hear why before that.
const TIMEOUT_MS = 7000;

export function createSmtpMail(url, from) {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      // As an object the address is taken whole, not parsed as a list of recipients.
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .catch((error) => {
          throw new DeliveryError(`SMTP failed: ${error.code} at ${error.command}`, {
            isRecipientRefused: error.command === 'RCPT TO' && error.responseCode >= 500,
          });
        });
    },
  };
}

import { createPushRelay } from './push-relay.js';
import { createSmsGateway } from './sms-gateway.js';
import { createSmtpMail } from './smtp-mail.js';

export function createSenders({
  SMTP_URL,
  MAIL_FROM,
  SMS_GATEWAY_URL,
  PUSH_RELAY_URL,
  IOS_BUNDLE_ID,
}) {
  return {
    mail: createSmtpMail(SMTP_URL, MAIL_FROM),
    sms: SMS_GATEWAY_URL ? createSmsGateway(SMS_GATEWAY_URL) : null,
    push: PUSH_RELAY_URL ? createPushRelay(PUSH_RELAY_URL, IOS_BUNDLE_ID) : null,
  };
}

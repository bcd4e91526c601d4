import { EventEmitter, once } from 'node:events';
import Fastify from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const LOOPBACK = '127.0.0.1';

/**
 * A local mail server, SMS gateway and push relay for the server's real adapters to talk to.
 * They deliver nothing: they keep what they get, and emit 'message' or 'push' for each.
 */
export async function startCatchers() {
  const events = new EventEmitter();
  const messages = [];
  const pushes = [];
  events.on('message', (message) => messages.push(message));
  events.on('push', (push) => pushes.push(push));

  const smtp = new SMTPServer({
    // The library's built-in certificate has expired.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, done) =>
      simpleParser(stream).then(({ subject, text }) => {
        for (const { address } of envelope.rcptTo)
          events.emit('message', { channel: 'mail', to: address, subject, text });
        done();
      }, done),
  });
  await once(smtp.listen(0, LOOPBACK), 'listening');

  const http = Fastify({ forceCloseConnections: true });
  http.get('/cgi-bin/sendsms', ({ query: { to, text } }, reply) => {
    events.emit('message', { channel: 'sms', to, text });
    reply.code(202).send('0: Accepted for delivery');
  });
  http.post('/api/push', async ({ body: { notifications } }) => {
    notifications.forEach((push) => events.emit('push', push));
    return { success: 'ok', counts: notifications.length, logs: [] };
  });
  const httpUrl = await http.listen({ host: LOOPBACK, port: 0 });

  return {
    events,
    messages,
    pushes,
    codeSentTo: (address) => messages.findLast(({ to }) => to === address).text.match(/\d{6}/)[0],
    settings: {
      SMTP_URL: `smtp://${LOOPBACK}:${smtp.server.address().port}`,
      MAIL_FROM: 'Kissmile <hello@kissmile.test>',
      SMS_GATEWAY_URL: `${httpUrl}/cgi-bin/sendsms?to={to}&text={text}`,
      PUSH_RELAY_URL: httpUrl,
    },
    close: () => Promise.all([http.close(), new Promise((resolve) => smtp.close(resolve))]),
  };
}

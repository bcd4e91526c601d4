import { z } from 'zod';
import { t } from '../../i18n/index.js';
import { output } from '../../support/schemas.js';
import { accountSchema } from '../people/index.js';
import { write } from '../writes/index.js';
import { sendCode, verifyCode } from './service.js';
import { closeSession } from './sessions.js';

const address = z
  .object({
    email: z.string().max(320).optional(),
    phone: z.string().max(64).optional(),
    region: z.string().trim().toUpperCase().max(3).nullish(),
  })
  .refine(
    ({ email, phone }) => (email === undefined) !== (phone === undefined),
    t('problems.oneAddress'),
  );

export async function authRoutes(app, tools) {
  app.get('/auth/channels', {
    config: { access: 'public' },
    schema: {
      summary: 'The ways in which this server can send a sign-in code',
      response: { 200: z.object({ channels: z.array(z.enum(['email', 'phone'])) }) },
    },
    handler: async () => ({ channels: tools.sms ? ['email', 'phone'] : ['email'] }),
  });

  app.post('/auth/code', {
    config: { access: 'public' },
    schema: { summary: 'Send a sign-in code', body: address, response: { 202: output.accepted } },
    async handler(request, reply) {
      await sendCode(tools, request);
      return reply.code(202).send({});
    },
  });

  app.post('/auth/verify', {
    config: { access: 'public' },
    schema: {
      summary: 'Trade a sign-in code for a token',
      body: address.safeExtend({ code: z.string().max(64) }),
      response: { 200: accountSchema.extend({ token: z.string() }) },
    },
    handler: ({ body }) => verifyCode(tools.store, body),
  });

  app.post('/auth/sign-out', {
    config: { access: 'person' },
    schema: { summary: 'Revoke this token', response: { 204: output.nothing } },
    handler: write(204, (db, { caller }) => closeSession(db, caller)),
  });
}

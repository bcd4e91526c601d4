import { z } from 'zod';
import { output } from '../../support/schemas.js';
import { encodeProblem } from '../../support/validation.js';
import { accountSchema } from '../people/index.js';
import { write } from '../writes/index.js';
import { changeAddress, sendCode, verifyCode } from './service.js';
import { closeAllSessions, closeSession } from './sessions.js';

const address = z
  .object({
    email: z.string().max(320).optional(),
    phone: z.string().max(64).optional(),
    region: z.string().trim().toUpperCase().max(3).nullish(),
  })
  .refine(
    ({ email, phone }) => (email === undefined) !== (phone === undefined),
    encodeProblem('oneAddress'),
  );

const addressWithCode = address.safeExtend({ code: z.string().max(64) });

export async function registerAuthRoutes(app, tools) {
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
      body: addressWithCode,
      response: { 200: accountSchema.extend({ token: z.string() }) },
    },
    handler: ({ body }) => verifyCode(tools.store, body),
  });

  app.put('/auth/address', {
    config: { access: 'person' },
    schema: {
      summary:
        "Change the caller's sign-in address, with a code that /auth/code sent to the new one",
      body: addressWithCode,
      response: { 200: accountSchema },
    },
    handler: ({ caller, body }) => changeAddress(tools.store, caller, body),
  });

  app.post('/auth/sign-out-everywhere', {
    config: { access: 'person' },
    schema: { summary: "Revoke all of the caller's tokens", response: { 204: output.nothing } },
    handler: write(204, (db, { caller }) => closeAllSessions(db, caller.id)),
  });

  app.post('/auth/sign-out', {
    config: { access: 'person' },
    schema: { summary: 'Revoke this token', response: { 204: output.nothing } },
    handler: write(204, (db, { caller }) => closeSession(db, caller)),
  });
}

import { z } from 'zod';
import { output } from '../../support/schemas.js';
import { accountSchema } from '../people/index.js';
import { write } from '../writes/index.js';
import { currentInvite, pair } from './service.js';
import { unpairUser } from './unpairing.js';

export async function registerPairingRoutes(app, { limits }) {
  const config = { access: 'person' };

  app.post('/pair/invite', {
    config,
    schema: {
      summary: "The caller's invite code, renewed once it has expired",
      response: { 201: z.object({ inviteCode: z.string(), inviteExpiresAt: output.instant }) },
    },
    handler: write(201, (db, { caller }) => currentInvite(db, caller)),
  });

  app.post('/pair', {
    config,
    schema: {
      summary: "Pair with an invite code's owner",
      body: z.object({ code: z.string().max(64) }),
      response: { 200: accountSchema },
    },
    handler: write(200, (db, request) => pair(db, limits, request)),
  });

  app.delete('/pair', {
    // Open to an unpaired caller, so that a replay reaches its receipt.
    config: { ...config, endsCouple: true },
    schema: {
      summary: 'End the pairing. Both can export its rows for 30 days, and then they are deleted',
      response: { 200: accountSchema },
    },
    handler: write(200, (db, { caller }) => unpairUser(db, caller)),
  });
}

import { z } from 'zod';
import { pageOf, pageQuery } from '../../support/paging.js';
import { output } from '../../support/schemas.js';
import { listCoins, listMedals } from './service.js';

const entrySchema = z.object({
  id: output.id,
  userId: output.id,
  amount: z.number(),
  reason: z.string(),
  refId: z.string(),
  at: output.instant,
});

const medalSchema = z.object({
  code: z.string(),
  progress: z.number(),
  goal: z.number().describe('Rides, or metres for hundred_km'),
  coins: z.number(),
  unlockedAt: output.instant.nullable(),
});

export async function rewardRoutes(app, { store }) {
  const config = { access: 'person' };

  app.get('/coins', {
    config,
    schema: {
      summary: "The caller's coin entries and balance",
      querystring: pageQuery,
      response: { 200: pageOf(entrySchema).extend({ balance: z.number() }) },
    },
    handler: ({ caller, query }) => listCoins(store, caller, query),
  });

  app.get('/medals', {
    config,
    schema: {
      summary: "The caller's progress to each medal",
      response: { 200: pageOf(medalSchema) },
    },
    handler: ({ caller }) => listMedals(store, caller),
  });
}

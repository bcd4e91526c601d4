import { MEDALS } from '@kissmile/core';
import { z } from 'zod';
import { pageOf, pageQuery } from '../../support/paging.js';
import { output } from '../../support/schemas.js';
import { write } from '../writes/index.js';
import { listCoins, listMedals, markMedalsCelebrated } from './service.js';

const taskSummarySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('pickup'), pickup: output.place, destination: output.place }),
  z.object({ kind: z.literal('shopping'), item: z.string(), category: z.string() }),
]);

export const coinEntrySchema = z.object({
  id: output.id,
  userId: output.id,
  amount: z.number().describe('Negative for a coupon'),
  reason: z.enum(['pickup', 'shopping', 'medal', 'coupon', 'refund']),
  refId: z.string(),
  at: output.instant,
  task: taskSummarySchema.nullable().describe("Null unless refId is one of the couple's tasks"),
  couponTitle: z
    .string()
    .nullable()
    .describe("Null unless refId is one of the couple's redemptions"),
});

const medalSchema = z.object({
  code: z.string(),
  progress: z.number(),
  goal: z.number().describe('Rides, or metres for hundred_km'),
  coins: z.number(),
  unlockedAt: output.instant.nullable(),
  isCelebrated: z.boolean().describe('Whether a phone has shown the unlock'),
});

export async function registerRewardRoutes(app, { store }) {
  const config = { access: 'person' };

  app.get('/coins', {
    config,
    schema: {
      summary: "The caller's coin entries and balance",
      querystring: pageQuery,
      response: { 200: pageOf(coinEntrySchema).extend({ balance: z.number() }) },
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

  app.patch('/medals', {
    config,
    schema: {
      summary: 'Record that a phone has shown the unlock of these medals',
      body: z.object({
        celebratedCodes: z.array(z.enum(MEDALS.map(({ code }) => code))).max(MEDALS.length),
      }),
      response: { 204: output.nothing },
    },
    handler: write(204, (db, { caller, body }) =>
      markMedalsCelebrated(db, caller, body.celebratedCodes),
    ),
  });
}

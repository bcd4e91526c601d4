import { z } from 'zod';
import { input, output } from '../../support/schemas.js';
import { encodeProblem } from '../../support/validation.js';
import { getRecap } from './service.js';

const YEAR_OR_MONTH = /^(19|2\d)\d\d(-(0[1-9]|1[0-2]))?$/;

const totalsSchema = z.object({
  rides: z.number(),
  distanceM: z.number(),
  errands: z.number().describe('Shopping requests that were bought'),
  wishes: z.number().describe('Wish items that one partner ticked off for the other'),
  cards: z.number().describe('Counted when they are delivered'),
  coins: z.number().describe('Earned by both together, medals included'),
});

export async function registerRecapRoutes(app, { store }) {
  app.get('/recap', {
    schema: {
      summary: 'What the couple did in a month, day by day, or in a year, month by month',
      querystring: z.object({
        period: z
          .string()
          .regex(YEAR_OR_MONTH, encodeProblem('period'))
          .optional()
          .describe('YYYY-MM or YYYY. By default, this month'),
        timeZone: input.timeZone.optional().describe("By default, the caller's"),
      }),
      response: {
        200: z.object({
          totals: totalsSchema,
          buckets: z.array(totalsSchema.extend({ date: output.date })),
        }),
      },
    },
    handler: ({ caller, query }) => getRecap(store, caller, query),
  });
}

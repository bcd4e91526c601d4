import { LIMITS } from '@kissmile/core';
import { z } from 'zod';
import { pageOf } from '../../support/paging.js';
import { input, output } from '../../support/schemas.js';
import { encodeProblem } from '../../support/validation.js';
import { coordinates, pickupTaskSchema } from '../tasks/index.js';
import { write } from '../writes/index.js';
import { addPoints, listPoints } from './service.js';

const { pointsPerBatch, pointsPerPage, pointsPerRide } = LIMITS;

const params = z.object({ taskId: input.id });
const seqInQuery = z.coerce.number().int().min(-1).max(pointsPerRide).optional();

const recordedPoint = coordinates.extend({
  seq: z
    .int()
    .min(0)
    .lt(pointsPerRide, encodeProblem('pointsPerRide', { max: pointsPerRide })),
  t: input.instant,
  accuracyM: z.number(),
});

const pointSchema = z.object({
  seq: z.number(),
  lat: z.number(),
  lng: z.number(),
  t: output.instant,
  accuracyM: z.number(),
});

export async function routePointRoutes(app, { store }) {
  app.get('/routes/:taskId/points', {
    schema: {
      summary: "A ride's points in seq order",
      params,
      querystring: z.object({
        after: seqInQuery,
        cursor: seqInQuery,
        limit: z.coerce.number().int().min(1).max(pointsPerPage).default(pointsPerPage),
      }),
      response: {
        200: pageOf(pointSchema).extend({ pointCount: z.number().describe('In the whole ride') }),
      },
    },
    handler: ({ caller, params: { taskId }, query }) => listPoints(store, caller, taskId, query),
  });

  app.post('/routes/:taskId/points', {
    schema: {
      summary: 'Add recorded points. A seq that is already stored is left as it is',
      params,
      body: z.object({
        recorderId: input.id.optional().describe("If it is not the ride's, the points are dropped"),
        points: z
          .array(recordedPoint)
          .max(pointsPerBatch, encodeProblem('pointsPerBatch', { max: pointsPerBatch })),
      }),
      response: { 200: pickupTaskSchema.pick({ distanceM: true, state: true, recorderId: true }) },
    },
    handler: write(200, (db, { caller, params: { taskId }, body }) =>
      addPoints(db, caller, taskId, body),
    ),
  });
}

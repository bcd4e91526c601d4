import { z } from 'zod';
import { input, output } from '../../support/schemas.js';
import { write } from '../writes/index.js';
import { assertCanView } from './access.js';
import {
  cycleDayChangesSchema,
  cycleDaySchema,
  cycleLogQuery,
  cycleLogSchema,
  cycleReviewSchema,
  ownerSchema,
} from './schemas.js';
import {
  clearCycleDay,
  getCycleLog,
  reviewCycleDay,
  updateCycleDay,
  upsertCycleDay,
} from './service.js';

const params = z.object({ date: input.date });

const mergeRequestFields = (request) => ({
  ownerId: request.caller.id,
  ...request.query,
  ...request.body,
  ...request.params,
});

export async function registerCycleRoutes(app, { store }) {
  const config = { access: 'person' };
  const createHandler = (status, change) =>
    write(status, (db, request) => change(db, request.caller, mergeRequestFields(request)));

  // A replay returns its stored response without reaching the service's own check.
  async function guardReplay(request) {
    const { ownerId } = mergeRequestFields(request);
    assertCanView(request.caller, await store.people.findUser(ownerId));
  }

  app.get('/cycle-days', {
    config,
    schema: {
      summary: 'A period log, latest day first, and its forecast',
      querystring: cycleLogQuery,
      response: { 200: cycleLogSchema },
    },
    handler: (request) => getCycleLog(store, request.caller, mergeRequestFields(request)),
  });

  app.post('/cycle-days', {
    config,
    schema: {
      summary: 'Log a day. If it is logged already, only the given fields change',
      querystring: ownerSchema,
      body: cycleDayChangesSchema.extend({ id: input.id.optional(), date: input.date }),
      response: { 201: cycleDaySchema },
    },
    preHandler: guardReplay,
    handler: createHandler(201, upsertCycleDay),
  });

  app.patch('/cycle-days/:date', {
    config,
    schema: {
      summary: 'Change the given fields of a logged day',
      params,
      querystring: ownerSchema,
      body: cycleDayChangesSchema,
      response: { 200: cycleDaySchema },
    },
    preHandler: guardReplay,
    handler: createHandler(200, updateCycleDay),
  });

  app.patch('/cycle-days/:date/review', {
    config,
    schema: {
      summary: 'As the owner, decide how the period that starts on this day counts',
      params,
      querystring: ownerSchema,
      body: cycleReviewSchema,
      response: { 204: output.nothing },
    },
    handler: createHandler(204, reviewCycleDay),
  });

  app.delete('/cycle-days/:date', {
    config,
    schema: {
      summary: 'As the owner, clear a day',
      params,
      querystring: ownerSchema,
      response: { 204: output.nothing },
    },
    handler: createHandler(204, clearCycleDay),
  });
}

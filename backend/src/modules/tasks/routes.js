import { z } from 'zod';
import { pageOf, pageQuery } from '../../support/paging.js';
import { input } from '../../support/schemas.js';
import { write } from '../writes/index.js';
import { taskRequest, taskSchema, taskStep } from './schemas.js';
import { findTask, listTasks, markSeen, requestTask, takeStep } from './service.js';

const params = z.object({ id: input.id });

export async function taskRoutes(app, { store }) {
  app.get('/tasks', {
    schema: {
      summary: "The couple's tasks, newest first; ended ones by when they ended",
      querystring: pageQuery.extend({ status: z.enum(['all', 'open', 'ended']).default('all') }),
      response: { 200: pageOf(taskSchema) },
    },
    handler: ({ caller, query }) => listTasks(store, caller, query),
  });

  app.get('/tasks/:id', {
    schema: { summary: 'One task', params, response: { 200: taskSchema } },
    handler: ({ caller, params: { id } }) => findTask(store, caller, id),
  });

  app.post('/tasks', {
    schema: {
      summary: 'Ask the partner for something',
      body: taskRequest,
      response: { 201: taskSchema },
    },
    handler: write(201, (db, { caller, body }) => requestTask(db, caller, body)),
  });

  app.patch('/tasks/:id', {
    schema: {
      summary: 'Take a step, or edit a task that is not accepted yet',
      params,
      body: taskStep,
      response: { 200: taskSchema },
    },
    handler: write(200, (db, { caller, params: { id }, body }) => takeStep(db, caller, id, body)),
  });

  app.put('/tasks/:id/seen', {
    schema: {
      summary: 'Say that the helper has looked at this version of a request',
      params,
      body: z.object({ version: z.int(), at: input.instant.optional() }),
      response: { 200: taskSchema },
    },
    handler: write(200, (db, { caller, params: { id }, body }) => markSeen(db, caller, id, body)),
  });
}

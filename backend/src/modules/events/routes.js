import { LIMITS } from '@kissmile/core';
import { z } from 'zod';
import { input, output } from '../../support/schemas.js';
import { setLocalReminderIds } from '../auth/index.js';
import { write } from '../writes/index.js';
import {
  eventChangesSchema,
  eventPageSchema,
  eventQuery,
  eventSchema,
  newEventSchema,
} from './schemas.js';
import { createEvent, deleteEvent, listEvents, updateEvent } from './service.js';

const params = z.object({ id: input.id });

export async function registerEventRoutes(app, { store }) {
  app.get('/events', {
    schema: {
      summary: "The couple's events, the last created first. A series is one event",
      querystring: eventQuery,
      response: { 200: eventPageSchema },
    },
    handler: ({ caller, query }) => listEvents(store, caller, query),
  });

  app.post('/events', {
    schema: { summary: 'Add an event', body: newEventSchema, response: { 201: eventSchema } },
    handler: write(201, (db, { caller, body }) => createEvent(db, caller, body)),
  });

  app.patch('/events/:id', {
    schema: {
      summary: 'Change the given fields of an event, or skip one occurrence',
      params,
      body: eventChangesSchema,
      response: { 200: eventSchema },
    },
    handler: write(200, (db, { caller, params: { id }, body }) =>
      updateEvent(db, caller, id, body),
    ),
  });

  app.delete('/events/:id', {
    schema: { summary: 'Delete an event', params, response: { 204: output.nothing } },
    handler: write(204, (db, { caller, params: { id } }) => deleteEvent(db, caller, id)),
  });

  app.put('/local-reminders', {
    config: { access: 'person' },
    schema: {
      summary:
        'Replace the list of reminders that this phone shows itself. The server sends the rest',
      body: z.object({ ids: z.array(input.id).max(LIMITS.localReminderIds) }),
      response: { 204: output.nothing },
    },
    handler: write(204, (db, { caller, body }) => setLocalReminderIds(db, caller, body.ids)),
  });
}

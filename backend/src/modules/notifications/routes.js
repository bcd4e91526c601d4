import { LIMITS, NOTIFICATION_KINDS, NUDGE_KINDS } from '@kissmile/core';
import { z } from 'zod';
import { pageOf, pageQuery } from '../../support/paging.js';
import { input, output } from '../../support/schemas.js';
import { setPushToken } from '../auth/index.js';
import { write } from '../writes/index.js';
import { findNotification, listNotifications, markNotifications, sendNudge } from './service.js';

export const notificationSchema = z.object({
  id: output.id,
  kind: z.enum(NOTIFICATION_KINDS),
  taskId: output.id.nullable(),
  refId: output.id.nullable().describe('The row, other than a task, that it is about'),
  subject: z
    .string()
    .nullable()
    .describe("That row's or the task's text at the time, or a cycle's predicted start"),
  createdAt: output.instant,
  deliveredAt: output.instant.nullable(),
  readAt: output.instant.nullable(),
});

export async function registerNotificationRoutes(app, { store, limits }) {
  app.get('/notifications', {
    config: { access: 'person' },
    schema: {
      summary: "The caller's notifications, newest first",
      querystring: pageQuery,
      response: { 200: pageOf(notificationSchema) },
    },
    handler: ({ caller, query }) => listNotifications(store, caller, query),
  });

  app.get('/notifications/:id', {
    config: { access: 'person' },
    schema: {
      summary: 'What a push with this id is about',
      params: z.object({ id: input.id }),
      response: { 200: notificationSchema },
    },
    handler: ({ caller, params }) => findNotification(store, caller, params.id),
  });

  app.patch('/notifications', {
    config: { access: 'person' },
    schema: {
      summary: 'Mark notifications as shown on a phone, or as read',
      body: z.object({
        ids: z.array(input.id).max(LIMITS.maxPageSize),
        mark: z.enum(['delivered', 'read']),
      }),
      response: { 204: output.nothing },
    },
    handler: write(204, (db, { caller, body }) => markNotifications(db, caller, body)),
  });

  app.post('/notify', {
    schema: {
      summary: 'Nudge the partner',
      body: z.object({
        userId: input.id,
        payload: z.object({ kind: z.enum(NUDGE_KINDS), taskId: input.id.optional() }),
      }),
      response: { 202: output.accepted },
    },
    handler: write(202, (db, { caller, body }) => sendNudge(db, limits, caller, body)),
  });

  app.put('/push-token', {
    config: { access: 'person' },
    schema: {
      summary: "Set this phone's APNs or FCM token",
      body: z.object({
        token: z
          .string()
          .max(4096)
          .regex(/^[!-~]+$/),
        platform: z.enum(['ios', 'android']),
      }),
      response: { 204: output.nothing },
    },
    handler: write(204, (db, { caller, body }) => setPushToken(db, caller, body)),
  });
}

import { CARD_KINDS, TEXT_RULES } from '@kissmile/core';
import { z } from 'zod';
import { pageOf, pageQuery } from '../../support/paging.js';
import { input, output } from '../../support/schemas.js';
import { write } from '../writes/index.js';
import { findCard, listCards, sendCard, setCardRead } from './service.js';

const params = z.object({ id: input.id });

const newCardSchema = z.object({
  id: input.id.optional(),
  kind: z.enum(CARD_KINDS),
  body: input.text(TEXT_RULES.cardBody),
  sticker: input.text(TEXT_RULES.sticker).nullish(),
  occasion: z
    .string()
    .trim()
    .toLowerCase()
    .nullish()
    .describe(
      'With holiday: "valentines", "anniversary", "birthday:<user id>" or "event:<event id>". By default, the soonest open one',
    ),
  at: input.instant.optional().describe('With bottle or holiday: when Send was tapped'),
});

export const cardSchema = z.object({
  id: output.id,
  coupleId: output.id,
  senderId: output.id.nullable().describe("Null for a bottle's recipient"),
  recipientId: output.id.nullable(),
  kind: z.enum(CARD_KINDS),
  occasion: z.string().nullable(),
  occasionTitle: z.string().nullable().describe("The event's title, if the occasion is an event"),
  body: z.string(),
  sticker: z.string().nullable(),
  sentAt: output.instant,
  deliverAt: output.instant,
  readAt: output.instant.nullable(),
});

export async function registerCardRoutes(app, { store }) {
  app.get('/cards', {
    schema: {
      summary: "The caller's delivered or sent cards, newest first",
      querystring: pageQuery.extend({ box: z.enum(['inbox', 'sent']).default('inbox') }),
      response: {
        200: pageOf(cardSchema).extend({
          unreadCount: z.number().optional().describe('For the inbox'),
        }),
      },
    },
    handler: ({ caller, query }) => listCards(store, caller, query),
  });

  app.get('/cards/:id', {
    schema: { summary: 'One card', params, response: { 200: cardSchema } },
    handler: ({ caller, params: { id } }) => findCard(store, caller, id),
  });

  app.post('/cards', {
    schema: {
      summary: 'Send the partner a card',
      body: newCardSchema,
      response: { 201: cardSchema },
    },
    handler: write(201, (db, { caller, body }) => sendCard(db, caller, body)),
  });

  app.patch('/cards/:id', {
    schema: {
      summary: 'Mark a received card as read or unread',
      params,
      body: z.object({ read: z.boolean() }),
      response: { 200: cardSchema },
    },
    handler: write(200, (db, { caller, params: { id }, body }) =>
      setCardRead(db, caller, id, body.read),
    ),
  });
}

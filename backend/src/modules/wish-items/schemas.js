import { CATEGORIES, TEXT_RULES } from '@kissmile/core';
import { z } from 'zod';
import { pageQuery } from '../../support/paging.js';
import { input, output } from '../../support/schemas.js';
import { encodeProblem } from '../../support/validation.js';
import { LIST_START } from './ordering.js';

const text = input.text(TEXT_RULES.title);

const timeCursor = pageQuery.shape.cursor;
const orderCursor = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([z.coerce.number().int(), input.id]))
  .transform(([order, id]) => ({ order, id }))
  .default(LIST_START);

export const wishItemQuery = pageQuery
  .extend({ done: z.stringbool().optional(), cursor: z.string().optional() })
  .transform((query, context) => {
    const cursor = (query.done ? timeCursor : orderCursor).safeParse(query.cursor);
    if (!cursor.success) context.addIssue({ path: ['cursor'], message: encodeProblem('cursor') });
    return { ...query, cursor: cursor.data };
  });

export const newWishItemSchema = z.object({
  id: input.id.optional(),
  text,
  category: input.category.optional().describe('By default, the last one chosen for this text'),
});

export const wishItemChangesSchema = z
  .object({
    text,
    category: input.category,
    afterId: input.id.nullable().describe('Moves the item behind this one, or to the top if null'),
    done: z.boolean(),
    at: input.instant.describe('With done: when it was tapped'),
    expectedDoneBy: input.id.describe('With done false: undo only a tick by this user'),
  })
  .partial();

export const wishItemSchema = z.object({
  id: output.id,
  coupleId: output.id,
  addedBy: output.id,
  category: z.enum(CATEGORIES),
  text: z.string(),
  order: z.number(),
  done: z.boolean(),
  doneBy: output.id.nullable(),
  doneAt: output.instant.nullable(),
  version: z.number().describe('Grows with every change'),
  createdAt: output.instant,
});

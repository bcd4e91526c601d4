import { LIMITS } from '@kissmile/core';
import { MAX as LAST_ID } from 'uuid';
import { z } from 'zod';
import { input } from './schemas.js';

const NEWEST = { at: '9999-12-31T00:00:00.000Z', id: LAST_ID };

/** Lists run newest first. A cursor names the last row seen, so new rows never shift a page. */
export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(LIMITS.maxPageSize).default(LIMITS.defaultPageSize),
  cursor: z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([input.instant, input.id]))
    .transform(([at, id]) => ({ at, id }))
    .default(NEWEST),
});

export const pageOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const cursorBy = (field) => (row) => `${row[field]}_${row.id}`;

/** Repositories return one row more than `limit`, which tells whether another page follows. */
export function toPage(rows, limit, cursorOf) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? cursorOf(items.at(-1)) : null };
}

import { EXPORT_END_MARKER } from '@kissmile/core';
import { z } from 'zod';
import { now } from '../../support/clock.js';
import { accountSchema, coupleSchema } from '../people/index.js';
import { createSections } from './sections.js';

// docs/privacy.md describes the format.
const FORMAT_VERSION = 1;

const formerCoupleSchema = coupleSchema
  .omit({ memberIds: true })
  .extend(accountSchema.shape.formerCouples.element.shape);
const exportedAccountSchema = accountSchema.extend({ formerCouples: z.array(formerCoupleSchema) });

/** Yields the JSON text of `account`'s archive, one page of rows at a time and one row a line. */
export async function* generateArchive(db, account) {
  yield `{"formatVersion":${FORMAT_VERSION},\n"exportedAt":"${now()}",\n`;
  for (const [name, value] of Object.entries(exportedAccountSchema.parse(account)))
    yield `"${name}":${JSON.stringify(value)},\n`;

  for (const [name, pages] of Object.entries(createSections(db, account))) {
    yield `"${name}":[`;
    let separator = '\n';
    for await (const rows of pages) {
      if (rows.length === 0) continue;
      yield separator + rows.map((row) => JSON.stringify(row)).join(',\n');
      separator = ',\n';
    }
    yield '],\n';
  }
  yield EXPORT_END_MARKER;
}

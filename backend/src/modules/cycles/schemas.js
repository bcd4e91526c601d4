import { FLOWS, LIMITS, SYMPTOMS, TEXT_RULES } from '@kissmile/core';
import { z } from 'zod';
import { pageOf, pageQuery } from '../../support/paging.js';
import { input, output } from '../../support/schemas.js';

export const ownerSchema = z.object({
  ownerId: input.id.optional().describe("Whose log. By default, the caller's"),
});

export const cycleLogQuery = ownerSchema.extend({
  limit: pageQuery.shape.limit,
  cursor: input.date.optional(),
  withForecast: z.stringbool().default(true).describe('The forecast reads the whole log'),
  changedAfter: z.coerce
    .number()
    .pipe(z.int32())
    .optional()
    .describe('Lists only the days changed since the log had this `version`'),
});

const dayFieldsSchema = z.object({
  flow: input.keyword(FLOWS).optional(),
  symptoms: z
    .array(input.keyword(SYMPTOMS))
    .max(LIMITS.maxPageSize)
    .transform((symptoms) => SYMPTOMS.filter((symptom) => symptoms.includes(symptom)))
    .optional(),
  note: input.text(TEXT_RULES.note).optional(),
});

export const cycleDayChangesSchema = ownerSchema.extend({
  ...dayFieldsSchema.shape,
  base: dayFieldsSchema
    .optional()
    .describe(
      'The values that the caller saw. A field that has changed since is merged, not replaced',
    ),
});

export const cycleReviewSchema = z
  .object({
    isCycleExcluded: z.boolean().describe('Leaves the cycle that starts here out of the mean'),
    isFlowConfirmed: z.boolean().describe('Says that this flow was not spotting'),
  })
  .partial();

export const cycleDaySchema = z.object({
  id: output.id,
  coupleId: output.id.nullable().describe("The owner's current couple"),
  ownerId: output.id,
  date: output.date,
  flow: z.enum(FLOWS),
  symptoms: z.array(z.enum(SYMPTOMS)),
  note: z.string(),
  loggedBy: output.id.nullable().describe('Who last saved it'),
  isCycleExcluded: z.boolean().nullable(),
  isFlowConfirmed: z.boolean(),
  version: z.number().describe("The log's version after the last change to this day"),
});

export const cycleLogSchema = pageOf(cycleDaySchema).extend({
  version: z.number(),
  dayCount: z.number().describe('In the whole log'),
  forecast: z
    .object({
      nextStart: output.date.nullable(),
      ovulation: output.date.nullable(),
      cycleLength: z.number(),
      cycleCount: z.number().describe('How many cycles the mean uses. 0 means the default length'),
      periodLength: z.number(),
      marginDays: z.number().describe('The likely range on either side of nextStart'),
    })
    .optional(),
});

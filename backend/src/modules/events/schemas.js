import {
  EVENT_REPEATS,
  EVENT_TYPES,
  LIMITS,
  REMINDER_OFFSETS_MINUTES,
  TEXT_RULES,
} from '@kissmile/core';
import { z } from 'zod';
import { pageOf, pageQuery } from '../../support/paging.js';
import { input, output } from '../../support/schemas.js';
import { encodeProblem } from '../../support/validation.js';

const eventFields = z
  .object({
    title: input.text(TEXT_RULES.title),
    type: z.enum(EVENT_TYPES),
    startAt: z
      .union([input.date, input.instant], encodeProblem('eventStart'))
      .describe('The first occurrence: a date if the event is all-day, otherwise an instant'),
    allDay: z.boolean().describe('Must agree with the form of startAt'),
    timeZone: input.timeZone.describe("The zone in which it repeats. By default, the creator's"),
    repeat: z.enum(EVENT_REPEATS),
    repeatUntil: input.date.nullable().describe('The last date on which it may occur'),
    reminders: z
      .array(z.literal(REMINDER_OFFSETS_MINUTES))
      .max(LIMITS.maxPageSize)
      .transform((offsets) => REMINDER_OFFSETS_MINUTES.filter((offset) => offsets.includes(offset)))
      .describe('Minutes before the start'),
    note: input.text(TEXT_RULES.note),
  })
  .partial();

export const newEventSchema = eventFields
  .required({ title: true, startAt: true })
  .extend({ id: input.id.optional() });

export const eventChangesSchema = eventFields.extend({
  skipDate: input.date.optional().describe("Skips the occurrence on this date in the event's zone"),
  restoreDate: input.date.optional().describe('Undoes a skip'),
});

export const eventSchema = z.object({
  id: output.id,
  coupleId: output.id,
  title: z.string(),
  type: z.enum(EVENT_TYPES),
  startAt: z.string(),
  allDay: z.boolean(),
  timeZone: z.string(),
  repeat: z.enum(EVENT_REPEATS),
  repeatUntil: output.date.nullable(),
  skippedDates: z.array(output.date),
  reminders: z.array(z.number()),
  note: z.string(),
  updatedBy: output.id.nullable(),
  updatedAt: output.instant,
  version: z.number().describe('Grows with every change'),
});

export const eventQuery = pageQuery.extend({
  updatedAfter: input.instant.optional().describe('Lists only the events updated after this'),
});

export const eventPageSchema = pageOf(eventSchema).extend({
  checksum: z
    .number()
    .optional()
    .describe(
      'With updatedAfter: the sum over all events of (last 7 hex digits of id + 1) × version',
    ),
});

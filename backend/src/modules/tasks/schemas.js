import {
  CATEGORIES,
  EDITABLE_FIELDS,
  LIMITS,
  parseBudget,
  TASK_ACTIONS,
  TASK_STATES,
  TEXT_RULES,
} from '@kissmile/core';
import { z } from 'zod';
import { input, output } from '../../support/schemas.js';
import { encodeProblem } from '../../support/validation.js';

export const coordinates = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

const typedPlace = coordinates.extend({ label: input.text(TEXT_RULES.label).default('') });
const note = input.text(TEXT_RULES.note);
const quantity = z.int().min(1).max(LIMITS.maxQuantity);

const pickupFields = z.object({
  pickup: typedPlace,
  destination: typedPlace,
  wantedAt: input.instant,
  note,
});

const shoppingFields = z.object({
  category: input.category,
  item: input.text(TEXT_RULES.title),
  qty: quantity,
  budget: z.union([z.string(), z.number()]).nullish().describe('Such as "12.50" or "12,50"'),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, encodeProblem('currency'))
    .nullish()
    .describe("The budget's ISO 4217 code"),
  photoId: input.id.nullish().describe('The id of an uploaded photo'),
});

function normalizeBudget(body, context) {
  if (body.budget === undefined || body.budget === null) return body;
  const { amount, problem } = parseBudget(String(body.budget), body.currency);
  if (problem) {
    const message = encodeProblem(problem, { max: LIMITS.maxBudget });
    context.addIssue({ path: ['budget'], message });
  }
  return { ...body, budget: amount };
}

export const taskRequest = z
  .discriminatedUnion('kind', [
    pickupFields.extend({
      id: input.id.optional(),
      kind: z.literal('pickup'),
      note: note.default(''),
    }),
    shoppingFields.extend({
      id: input.id.optional(),
      kind: z.literal('shopping'),
      qty: quantity.default(1),
    }),
  ])
  .transform(normalizeBudget);

const hasEditableField = (step) =>
  Object.values(EDITABLE_FIELDS)
    .flat()
    .some((field) => field in step);

export const taskStep = z
  .object({
    action: z.enum(TASK_ACTIONS).default('edit'),
    at: input.instant.optional().describe('When it was tapped'),
    version: z.int().optional().describe('The version of the task that was on screen'),
    recorderId: input.id.optional().describe('With start or record: whose points count from now'),
    isRain: z.boolean().optional().describe('With start'),
    timeZone: input.timeZone.optional().describe('With start'),
    reason: note.optional().describe('With decline or cancel'),
    ...pickupFields.partial().shape,
    ...shoppingFields.partial().shape,
  })
  .refine(
    (step) => (step.action === 'edit') === hasEditableField(step),
    encodeProblem('stepOrEdit'),
  )
  .transform(normalizeBudget);

const commonTaskSchema = z.object({
  id: output.id,
  coupleId: output.id,
  requesterId: output.id,
  helperId: output.id.nullable(),
  state: z.enum(TASK_STATES),
  version: z.number().describe('Grows with every change'),
  createdAt: output.instant,
  seenAt: output.instant.nullable(),
  acceptedAt: output.instant.nullable(),
  completedAt: output.instant.nullable(),
  endedAt: output.instant.nullable(),
  cancelledBy: output.id.nullable(),
  cancelReason: z.string(),
  coins: z.number(),
});

export const pickupTaskSchema = commonTaskSchema.extend({
  kind: z.literal('pickup'),
  pickup: output.place,
  destination: output.place,
  wantedAt: output.instant,
  note: z.string(),
  startedAt: output.instant.nullable(),
  arrivedAt: output.instant.nullable(),
  distanceM: z.number(),
  durationS: z.number(),
  nextSeq: z.number().describe('One past the highest seq stored'),
  recorderId: output.id.nullable(),
  noRoute: z.boolean(),
  isNight: z.boolean(),
  isRain: z.boolean(),
  coinBreakdown: z
    .object({
      base: z.number(),
      distance: z.number(),
      night: z.number(),
      rain: z.number(),
      total: z.number(),
      capped: z.boolean(),
    })
    .nullable(),
  medals: z.array(z.string()).describe('Codes of the medals that this ride unlocked'),
});

const shoppingTaskSchema = commonTaskSchema.extend({
  kind: z.literal('shopping'),
  category: z.enum(CATEGORIES),
  item: z.string(),
  qty: z.number(),
  budget: z.string().nullable().describe('An exact decimal with two places'),
  currency: z.string().nullable(),
  photoId: output.id.nullable(),
  photoUrl: z.string().nullable().describe('A path on this server, which needs the token'),
});

export const taskSchema = z.discriminatedUnion('kind', [pickupTaskSchema, shoppingTaskSchema]);

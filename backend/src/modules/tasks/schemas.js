import { EDITABLE_FIELDS, TASK_ACTIONS, TASK_STATES, TEXT_RULES } from '@kissmile/core';
import { z } from 'zod';
import { t } from '../../i18n/index.js';
import { input, output } from '../../support/schemas.js';

export const coordinates = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

const typedPlace = coordinates.extend({ label: input.text(TEXT_RULES.label).default('') });
const note = input.text(TEXT_RULES.note);

export const taskRequest = z.object({
  id: input.id.optional(),
  kind: z.literal('pickup'),
  pickup: typedPlace,
  destination: typedPlace,
  wantedAt: input.instant,
  note: note.default(''),
});

export const taskStep = z
  .object({
    action: z.enum(TASK_ACTIONS).default('edit'),
    at: input.instant.optional().describe('When it was tapped'),
    version: z.int().optional().describe('The version of the task that was on screen'),
    recorderId: input.id.optional().describe('With start or record: whose points count from now'),
    isRain: z.boolean().optional().describe('With start'),
    timeZone: input.timeZone.optional().describe('With start'),
    reason: note.optional().describe('With decline or cancel'),
    pickup: typedPlace.optional(),
    destination: typedPlace.optional(),
    wantedAt: input.instant.optional(),
    note: note.optional(),
  })
  .refine(
    (step) => (step.action === 'edit') === EDITABLE_FIELDS.some((field) => field in step),
    t('problems.stepOrEdit'),
  );

const place = z.object({ lat: z.number(), lng: z.number(), label: z.string() });

export const taskSchema = z.object({
  id: output.id,
  kind: z.literal('pickup'),
  coupleId: output.id,
  requesterId: output.id,
  helperId: output.id.nullable(),
  state: z.enum(TASK_STATES),
  version: z.number().describe('Grows with every change'),
  pickup: place,
  destination: place,
  wantedAt: output.instant,
  note: z.string(),
  createdAt: output.instant,
  seenAt: output.instant.nullable(),
  acceptedAt: output.instant.nullable(),
  startedAt: output.instant.nullable(),
  arrivedAt: output.instant.nullable(),
  completedAt: output.instant.nullable(),
  endedAt: output.instant.nullable(),
  cancelledBy: output.id.nullable(),
  cancelReason: z.string(),
  distanceM: z.number(),
  durationS: z.number(),
  nextSeq: z.number().describe('One past the highest seq stored'),
  recorderId: output.id.nullable(),
  noRoute: z.boolean(),
  isNight: z.boolean(),
  isRain: z.boolean(),
  coins: z.number(),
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

import { GENDERS, NOTIFICATION_SWITCHES } from '@kissmile/core';
import { z } from 'zod';
import { output } from '../../support/schemas.js';

const partnerSchema = z.object({
  id: output.id,
  nickname: z.string().nullable(),
  gender: z.enum(GENDERS).nullable(),
  birthday: output.date.nullable(),
  timeZone: z.string(),
  coinBalance: z.number(),
  proxyMode: z.boolean(),
  partnerCanViewCycle: z.boolean(),
});

export const coupleSchema = z.object({
  id: output.id,
  memberIds: z.array(output.id),
  pairedAt: output.instant,
  startDate: output.date.nullable(),
  themeColor: z.string(),
  petNames: z.record(z.string(), z.string()),
  carEmoji: z.record(z.string(), z.string()),
});

export const accountSchema = z.object({
  user: partnerSchema.extend({
    authId: z.string(),
    locale: z.string(),
    coupleId: output.id.nullable(),
    createdAt: output.instant,
    notificationSwitches: z.record(z.enum(NOTIFICATION_SWITCHES), z.boolean()),
  }),
  partner: partnerSchema.nullable(),
  couple: coupleSchema.nullable(),
  formerCouples: z
    .array(z.object({ endedAt: output.instant, exportableUntil: output.instant }))
    .describe('The ended pairings whose rows the export still holds, latest first'),
});

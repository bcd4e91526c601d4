import { GENDERS, TEXT_RULES } from '@kissmile/core';
import { z } from 'zod';
import { input, output } from '../../support/schemas.js';
import { write } from '../writes/index.js';
import { describeAccount, updateProfile } from './service.js';

const partnerSchema = z.object({
  id: output.id,
  nickname: z.string().nullable(),
  gender: z.enum(GENDERS).nullable(),
  birthday: output.date.nullable(),
  timeZone: z.string(),
  coinBalance: z.number(),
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
  }),
  partner: partnerSchema.nullable(),
  couple: coupleSchema.nullable(),
});

const profileChanges = z
  .object({
    nickname: input.text(TEXT_RULES.name),
    gender: z.enum(GENDERS),
    birthday: input.date.nullable(),
    timeZone: input.timeZone,
    locale: input.locale,
  })
  .partial();

export async function peopleRoutes(app, { store }) {
  const config = { access: 'person' };

  app.get('/me', {
    config,
    schema: {
      summary: 'The caller, their partner and their couple',
      response: { 200: accountSchema },
    },
    handler: ({ caller }) => describeAccount(store, caller),
  });

  app.patch('/me', {
    config,
    schema: {
      summary: "Change the caller's profile",
      body: profileChanges,
      response: { 200: accountSchema },
    },
    handler: write(200, (db, { caller, body }) => updateProfile(db, caller, body)),
  });
}

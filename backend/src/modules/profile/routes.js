import { GENDERS, NOTIFICATION_SWITCHES, TEXT_RULES } from '@kissmile/core';
import { z } from 'zod';
import { input } from '../../support/schemas.js';
import { accountSchema, describeAccount } from '../people/index.js';
import { write } from '../writes/index.js';
import { updateProfile } from './service.js';

const profileChangesSchema = z
  .object({
    nickname: input.text(TEXT_RULES.name),
    gender: z.enum(GENDERS),
    birthday: input.date.nullable(),
    timeZone: input.timeZone,
    locale: input.locale,
    proxyMode: z.boolean(),
    partnerCanViewCycle: z.boolean(),
    notificationSwitches: z
      .partialRecord(z.enum(NOTIFICATION_SWITCHES), z.boolean())
      .describe('Switches that are left out keep their state'),
  })
  .partial();

export async function registerProfileRoutes(app, { store }) {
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
      summary: "Change the caller's profile and settings",
      body: profileChangesSchema,
      response: { 200: accountSchema },
    },
    handler: write(200, (db, { caller, body }) => updateProfile(db, caller, body)),
  });
}

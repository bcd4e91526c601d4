import { TEXT_RULES } from '@kissmile/core';
import { z } from 'zod';
import { Refusal } from '../../support/refusal.js';
import { input } from '../../support/schemas.js';
import { encodeProblem } from '../../support/validation.js';
import { coupleSchema } from '../people/index.js';
import { write } from '../writes/index.js';
import { updateTheme } from './service.js';

const MEMBER_COUNT = 2;

const hexColor = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^#[\dA-F]{6}$/, encodeProblem('color'));

const themeChangesSchema = z
  .object({
    startDate: input.date.nullable(),
    themeColor: hexColor,
    petNames: z
      .record(input.id, input.text(TEXT_RULES.petName))
      .describe('By the id of the person named. An empty name means the nickname'),
    carEmoji: z.record(input.id, input.emoji).describe("By the driver's id"),
  })
  .partial();

/** Runs before validation, which would take most of a second for thousands of keys. */
async function refuseOversizedMaps({ body }) {
  const isOversized = (map) => map instanceof Object && Object.keys(map).length > MEMBER_COUNT;
  if (isOversized(body?.petNames) || isOversized(body?.carEmoji))
    throw new Refusal(422, 'members_only');
}

export async function registerThemeRoutes(app) {
  app.patch('/couple', {
    schema: {
      summary: "Change the couple's theme. Fields and map keys that are left out keep their value",
      body: themeChangesSchema,
      response: { 200: coupleSchema },
    },
    preValidation: refuseOversizedMaps,
    handler: write(200, (db, { caller, body }) => updateTheme(db, caller, body)),
  });
}

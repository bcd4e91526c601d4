import { TEXT_RULES } from '@kissmile/core';
import { z } from 'zod';
import { input } from '../../support/schemas.js';
import { encodeProblem } from '../../support/validation.js';
import { coupleSchema } from '../people/index.js';
import { write } from '../writes/index.js';
import { updateTheme } from './service.js';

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

export async function registerThemeRoutes(app) {
  app.patch('/couple', {
    schema: {
      summary: "Change the couple's theme. Fields and map keys that are left out keep their value",
      body: themeChangesSchema,
      response: { 200: coupleSchema },
    },
    handler: write(200, (db, { caller, body }) => updateTheme(db, caller, body)),
  });
}

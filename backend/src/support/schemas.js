import { CATEGORIES, textProblem, toInstant } from '@kissmile/core';
import { z } from 'zod';
import { encodeProblem } from './validation.js';

const SINGLE_EMOJI = /^\p{RGI_Emoji}$/v;

const isPlausibleYear = (iso) => iso >= '1900' && iso < '3000';

function succeeds(attempt) {
  try {
    attempt();
    return true;
  } catch {
    return false;
  }
}

/** One of `options`, in any case and with spaces or dashes for its underscores. */
const createKeywordSchema = (options) =>
  z
    .string()
    .trim()
    .toLowerCase()
    .overwrite((text) => text.replace(/[\s-]+/g, '_'))
    .pipe(z.enum(options))
    .meta({ enum: options });

/** What requests may hold. */
export const input = {
  id: z.guid().toLowerCase(),
  date: z.iso.date().refine(isPlausibleYear, encodeProblem('year')),
  instant: z.iso
    .datetime({ offset: true })
    .refine(isPlausibleYear, encodeProblem('year'))
    .transform(toInstant),
  timeZone: z
    .string()
    .trim()
    .max(64)
    .refine(
      (timeZone) => succeeds(() => Intl.DateTimeFormat('en', { timeZone })),
      encodeProblem('timeZone'),
    ),
  locale: z
    .string()
    .trim()
    .max(64)
    .refine((locale) => succeeds(() => Intl.getCanonicalLocales(locale)), encodeProblem('locale')),
  keyword: createKeywordSchema,
  category: createKeywordSchema(CATEGORIES),
  emoji: z
    .string()
    .trim()
    // Some keyboards omit U+FE0F, the selector that makes a symbol such as U+1F3CE an emoji.
    .transform((text) => (SINGLE_EMOJI.test(text) ? text : `${text}\uFE0F`))
    .refine((text) => SINGLE_EMOJI.test(text), encodeProblem('emoji')),
  text: (rule) =>
    z
      .string()
      .trim()
      .superRefine((text, context) => {
        const problem = textProblem(text, rule);
        if (problem) context.addIssue(encodeProblem(problem, rule));
      })
      .meta({ maxLength: rule.max }),
};

/** What answers hold. The server made these values, so their format is stated, not checked. */
export const output = {
  id: z.string().meta({ format: 'uuid' }),
  date: z.string().meta({ format: 'date' }),
  instant: z.string().meta({ format: 'date-time' }),
  place: z.object({ lat: z.number(), lng: z.number(), label: z.string() }),
  accepted: z.object({}),
  nothing: z.null(),
  refusal: z.object({ code: z.string(), message: z.string() }),
};

import { z } from 'zod';
import { getTranslator } from '../i18n/index.js';
import { Refusal } from './refusal.js';

const ZOD_LOCALES = {
  en: z.locales.en(),
  es: z.locales.es(),
  fr: z.locales.fr(),
  'zh-Hant': z.locales.zhTW(),
};

const PROBLEM_PREFIX = 'problem:';

/** Returns a zod message that stands for catalogue entry `name` until the language is known. */
export const encodeProblem = (name, values = {}) =>
  PROBLEM_PREFIX + JSON.stringify({ name, values });

function decodeProblem(message, t) {
  if (!message.startsWith(PROBLEM_PREFIX)) return message;
  const { name, values } = JSON.parse(message.slice(PROBLEM_PREFIX.length));
  return t(`problems.${name}`, values);
}

class InputRefusal extends Refusal {
  constructor({ schema, httpPart }, data) {
    super(400, 'invalid_input', { schema, httpPart, data });
  }

  /** Parses again, because zod chooses the language of its own messages while it parses. */
  formatMessage(language) {
    const { schema, httpPart, data } = this.values;
    const t = getTranslator(language);
    const [issue] = schema.safeParse(data, { error: ZOD_LOCALES[language].localeError }).error
      .issues;
    const field = issue.path.join('.') || httpPart;
    return t('refusals.invalid_input', { field, problem: decodeProblem(issue.message, t) });
  }
}

/** Fastify's validator compiler. A validator cannot see the request, and so not its language. */
export function compileValidator(route) {
  let compiledSchema;
  return (data) => {
    compiledSchema ??= z.compile(route.schema);
    const result = compiledSchema.safeParse(data);
    return result.success ? { value: result.data } : { error: new InputRefusal(route, data) };
  };
}

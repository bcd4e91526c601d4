import { textProblem } from '@kissmile/core';
import { t } from './index.js';

/** What to show beside a field whose text breaks one of core's TEXT_RULES, or null. */
export function textError(text, rule) {
  const problem = textProblem(text, rule);
  return problem && t(`problems.${problem}`, rule);
}

import { getItemKey, LIMITS, splitItemLines, TEXT_RULES } from '@kissmile/core';
import { t } from '../../../i18n/index.js';
import { textError } from '../../../i18n/textError.js';

/**
 * Parses the add field's text. Returns `{ error }`, or `{ newTexts, duplicateCount }`, where
 * duplicates are lines that repeat an earlier line or one of `openItems`.
 */
export function parseWishInput(typed, openItems) {
  const lines = splitItemLines(typed);
  if (lines.length > LIMITS.linesPerPaste)
    return { error: t('wishList.tooManyLines', { max: LIMITS.linesPerPaste }) };

  const itemKeys = new Set(openItems.map(({ text }) => getItemKey(text)));
  const newTexts = [];
  for (const [index, line] of lines.entries()) {
    const error = textError(line, TEXT_RULES.title);
    if (error && lines.length === 1) return { error };
    if (error) return { error: t('wishList.lineError', { number: index + 1, error }) };
    if (!itemKeys.has(getItemKey(line))) newTexts.push(line);
    itemKeys.add(getItemKey(line));
  }
  return { newTexts, duplicateCount: lines.length - newTexts.length };
}

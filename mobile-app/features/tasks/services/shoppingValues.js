import {
  LIMITS,
  normalizeDigits,
  parseBudget,
  parsePositiveInteger,
  TEXT_RULES,
} from '@kissmile/core';
import { t } from '../../../i18n/index.js';
import { textError } from '../../../i18n/textError.js';

export const EMPTY_SHOPPING_VALUES = {
  category: null,
  item: '',
  qty: '1',
  budget: '',
  photoId: null,
};

/** Returns `text` as an integer from 1 to `LIMITS.maxQuantity`, or null. */
export const parseQuantity = (text) =>
  parsePositiveInteger(normalizeDigits(text), LIMITS.maxQuantity);

/** Returns the form values that request `task` again. A photo belongs to one task only. */
export function getRepeatValues({ category, item, qty, budget, currency }) {
  const values = { category, item, qty: String(qty), budget: budget ?? '', photoId: null };
  return budget ? { ...values, currency } : values;
}

/** Converts valid form values to the fields of the API request. */
export function getShoppingFields({ category, item, qty, budget, currency, photoId }) {
  const { amount } = parseBudget(budget, currency);
  return {
    category,
    item: item.trim(),
    qty: parseQuantity(qty),
    budget: amount,
    currency: amount && currency,
    photoId,
  };
}

export function validateShoppingValues({ item, qty, budget, currency }) {
  const { problem } = parseBudget(budget, currency);
  return {
    item: textError(item, TEXT_RULES.title),
    qty: parseQuantity(qty) === null && t('problems.quantity', { max: LIMITS.maxQuantity }),
    budget: problem && t(`problems.${problem}`, { max: LIMITS.maxBudget }),
  };
}

import { LIMITS } from './limits.js';
import { normalizeDigits } from './text.js';

// The number, and whatever stands before and after it, such as a currency symbol.
const NUMBER_WITH_AFFIXES = /^([^\d.,]*)([\d.,'’ ]+)([^\d.,]*)$/;
const DECIMAL_PART = /([.,])(\d{0,2})$/;
// Groups of three, or India's groups of two, all with the same separator.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'’ ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;
// "1,250" is 1250 in London and 1.25 in Berlin.
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

function isCurrencyLabel(label, currency) {
  if (!currency) return false;
  const formatted = new Intl.NumberFormat('en', { style: 'currency', currency }).format(0);
  const symbol = formatted.replace(/[\d.\s]/g, '');
  // `endsWith` accepts "$" for "CA$".
  return label === currency || label === symbol || (!/[A-Z]/.test(label) && symbol.endsWith(label));
}

/** Returns `number` as a decimal string with two places, or null if its separators are invalid. */
function normalizeDecimal(number) {
  const [, decimalSeparator, fraction = ''] = DECIMAL_PART.exec(number) ?? [];
  const integer = number.replace(DECIMAL_PART, '');
  if (!/^\d*$/.test(integer) && !GROUPED_INTEGER.test(integer)) return null;
  if (decimalSeparator && integer.includes(decimalSeparator)) return null;
  return `${Number(integer.replace(/\D/g, ''))}.${fraction.padEnd(2, '0')}`;
}

/**
 * Parses a typed budget in `currency`, an ISO 4217 code or null. Returns `{ amount }`, a decimal
 * string such as "12.50" or null for blank text, or `{ problem }`, a message key.
 */
export function parseBudget(typed, currency) {
  const text = normalizeDigits(typed);
  if (text === '') return { amount: null };

  const match = text.length <= LIMITS.budgetTextLength && NUMBER_WITH_AFFIXES.exec(text);
  if (!match || !/\d/.test(text)) return { problem: 'budgetInvalid' };
  const number = match[2].trim();
  const label = `${match[1]}${match[3]}`.trim().toUpperCase();
  if (label.startsWith('-')) return { problem: 'budgetRange' };
  if (label !== '' && !isCurrencyLabel(label, currency)) return { problem: 'budgetCurrency' };
  if (AMBIGUOUS_NUMBER.test(number)) return { problem: 'budgetAmbiguous' };

  const amount = normalizeDecimal(number);
  if (amount === null) return { problem: 'budgetInvalid' };
  if (Number(amount) === 0 || Number(amount) > LIMITS.maxBudget) return { problem: 'budgetRange' };
  return { amount };
}

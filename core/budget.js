import { LIMITS } from './limits.js';
import { normalizeDigits } from './text.js';

// The number, and whatever stands before and after it, such as a currency symbol.
const NUMBER_WITH_AFFIXES = /^([^\d.,]*)([\d.,'’ ]+)([^\d.,]*)$/;
const DECIMAL_PART = /([.,])(\d{0,2})$/;
// Groups of three, or India's groups of two, all with the same separator.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'’ ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;
// "1,250" is 1250 in London and 1.25 in Berlin.
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

// "5,-" means five and no cents.
const NO_CENTS_SUFFIX = /([.,])[-–]+/;
// Words that are written after an amount, which Intl does not report as symbols.
const CURRENCY_WORDS = { CNY: '元', JPY: '円', KRW: '원', TWD: '元' };

const formatZero = (currency, currencyDisplay) =>
  new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay }).format(0);

/** Tells whether `label`, in upper case, is `currency`'s code or one of its symbols. */
function isCurrencyLabel(label, currency) {
  if (!currency) return false;
  const symbols = ['symbol', 'narrowSymbol'].map((currencyDisplay) =>
    formatZero(currency, currencyDisplay)
      .replace(/[\d.\s]/g, '')
      .toUpperCase(),
  );
  return [currency, CURRENCY_WORDS[currency], ...symbols].includes(label);
}

// Intl gives TWD two decimals, but prices in Taiwan have none.
const hasMinorUnit = (currency) =>
  !currency || (currency !== 'TWD' && formatZero(currency, 'code').includes('.'));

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
  if (typed.trim().length > LIMITS.budgetTextLength) return { problem: 'budgetInvalid' };
  const text = normalizeDigits(typed).replace(NO_CENTS_SUFFIX, '$1');
  if (text === '') return { amount: null };

  const match = NUMBER_WITH_AFFIXES.exec(text);
  if (!match || !/\d/.test(text)) return { problem: 'budgetInvalid' };
  const number = match[2].trim();
  const label = `${match[1]}${match[3]}`.trim().toUpperCase();
  if (label.startsWith('-')) return { problem: 'budgetRange' };
  if (label !== '' && !isCurrencyLabel(label, currency)) return { problem: 'budgetCurrency' };
  if (AMBIGUOUS_NUMBER.test(number) && hasMinorUnit(currency))
    return { problem: 'budgetAmbiguous' };

  const amount = normalizeDecimal(number);
  if (amount === null) return { problem: 'budgetInvalid' };
  if (Number(amount) === 0 || Number(amount) > LIMITS.maxBudget) return { problem: 'budgetRange' };
  return { amount };
}

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseBudget } from '@kissmile/core';
import fc from 'fast-check';

const INPUTS_BY_AMOUNT = {
  '12.50': ['12.50', '12,50', ' 12,5 ', '€12.50', '12,50 €', 'eur 12.5', '１２．５０', '١٢٫٥٠'],
  '12.00': ['12', '12.', '012', '12,-'],
  '0.50': ['.5', ',50', '0,5'],
  '1234.50': ['1,234.50', '1.234,50', '1 234,5', '1\u202f234,50', "1'234.50", '1234.5'],
  '1250.00': ['1250', '1 250'],
  '1250000.00': ['1,250,000', '1.250.000', '12,50,000'],
};

const INPUTS_BY_PROBLEM = {
  budgetAmbiguous: ['1,250', '1.250', '€12.500'],
  budgetInvalid: ['cheap', '.', '12.5.0', '1,2,3', '0.125', '1.250.50', '12 50', '1e3', '10-20'],
  budgetCurrency: ['$12', '12 GBP', '12k'],
  budgetRange: ['0', '0,00', '-5', '1000000000'],
};

describe('parseBudget', () => {
  for (const [amount, inputs] of Object.entries(INPUTS_BY_AMOUNT)) {
    it(`parses every spelling of ${amount}`, () => {
      for (const input of inputs) assert.deepEqual(parseBudget(input, 'EUR'), { amount }, input);
    });
  }

  for (const [problem, inputs] of Object.entries(INPUTS_BY_PROBLEM)) {
    it(`reports ${problem}`, () => {
      for (const input of inputs) assert.deepEqual(parseBudget(input, 'EUR'), { problem }, input);
    });
  }

  it('parses blank text as no budget', () => {
    assert.deepEqual(parseBudget('  ', 'EUR'), { amount: null });
  });

  it("accepts the local symbol of the user's currency", () => {
    const inputsByCurrency = { CAD: '$5', SEK: '5 kr', PLN: '5 zł', JPY: '5円', TWD: 'NT$5' };
    for (const [currency, input] of Object.entries(inputsByCurrency))
      assert.deepEqual(parseBudget(input, currency), { amount: '5.00' }, input);
  });

  it('parses "1,000" as a thousand in a currency without cents', () => {
    for (const currency of ['JPY', 'TWD'])
      assert.deepEqual(parseBudget('1,000', currency), { amount: '1000.00' });
  });

  it('parses any amount as any locale formats it', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'fa-IR');
    const centAmounts = fc.integer({ min: 1, max: 99_999_999_900 });
    const property = fc.property(locales, centAmounts, (locale, cents) => {
      const input = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      assert.deepEqual(parseBudget(input, null), { amount: (cents / 100).toFixed(2) });
    });
    fc.assert(property, { seed: 4, numRuns: 500 });
  });
});

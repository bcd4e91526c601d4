import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { splitItemLines } from '@kissmile/core';
import { parseWishInput } from '@kissmile/mobile-app/features/wish-list/services/wishInput.js';
import {
  buildWishRows,
  getDropChanges,
  getStepMoveChanges,
} from '@kissmile/mobile-app/features/wish-list/services/wishRows.js';

describe('pasted wish items', () => {
  it('are split at any line break, without blank lines', () => {
    assert.deepEqual(splitItemLines(' tea \r\n\r\ncola\u2028juice\n\u200b\n'), [
      'tea',
      'cola',
      'juice',
    ]);
  });

  it('lose their list markers', () => {
    const lines = [
      '- tea',
      '* tea',
      '•tea',
      '1. tea',
      '2) tea',
      '- [ ] tea',
      '[x] tea',
      '-tea',
      '1.tea',
      '-',
    ];
    assert.deepEqual(new Set(splitItemLines(lines.join('\n'))), new Set(['tea']));
  });

  it('keep a leading quantity or sign', () => {
    const lines = ['2 lemons', '1.5 kg flour', '-18° ice packs', '+size tights', '*NSYNC album'];
    assert.deepEqual(splitItemLines(lines.join('\n')), lines);
  });

  it('exclude duplicates of open items and of earlier lines', () => {
    assert.deepEqual(parseWishInput('OAT  milk\ntea\nTea', [{ text: 'oat milk' }]), {
      newTexts: ['tea'],
      duplicateCount: 2,
    });
  });

  it('are refused with the number of a line that is too long', () => {
    assert.match(parseWishInput(`tea\n${'x'.repeat(201)}`, []).error, /^Item 2: .*200 characters/);
  });

  it('are refused above the line limit', () => {
    assert.match(parseWishInput('tea\n'.repeat(201), []).error, /at most 200 lines/);
  });
});

describe('moving a wish item', () => {
  const tea = { id: 'tea', category: 'drinks' };
  const crisps = { id: 'crisps', category: 'snacks' };
  const cola = { id: 'cola', category: 'drinks' };
  const items = [tea, crisps, cola];
  const [drinksHeader, teaRow, colaRow, snacksHeader, crispsRow] = buildWishRows(items);

  it('anchors a drop to the row above', () => {
    const rows = [drinksHeader, colaRow, teaRow, snacksHeader, crispsRow];
    assert.deepEqual(getDropChanges(rows, 2), { afterId: 'cola' });
  });

  it('takes the category of the group that it is dropped in', () => {
    const rows = [drinksHeader, colaRow, snacksHeader, teaRow, crispsRow];
    assert.deepEqual(getDropChanges(rows, 3), { afterId: null, category: 'snacks' });
  });

  it('treats a drop above the first header as the top of the first group', () => {
    const rows = [crispsRow, drinksHeader, teaRow, colaRow, snacksHeader];
    assert.deepEqual(getDropChanges(rows, 0), { afterId: null, category: 'drinks' });
  });

  it('steps over items of other categories', () => {
    assert.deepEqual(getStepMoveChanges(items, tea, 1), { afterId: 'cola' });
  });

  it('does not step past the end of its group', () => {
    assert.equal(getStepMoveChanges(items, cola, 1), null);
  });
});

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseCouponPrice } from '@kissmile/core';

describe('a typed coupon price', () => {
  it('is the same number with any separator, width or spacing', () => {
    for (const text of ['1200', ' 1200 ', '1,200', '1.200', '1\u202F200', '１２００'])
      assert.equal(parseCouponPrice(text), 1200, text);
  });

  it('is null unless it is a whole number from 1 to 9,999', () => {
    for (const text of ['', '0', '-5', '2.5', '0.500', '10000', '1e3', 'ten'])
      assert.equal(parseCouponPrice(text), null, text);
  });
});

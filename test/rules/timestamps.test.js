import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { convertToInstant } from '@kissmile/backend/src/adapters/postgres/pool.js';

const EXPECTED_INSTANTS = {
  '2027-03-10 12:00:00+00': '2027-03-10T12:00:00.000Z',
  '2027-03-10 12:00:00.05+00': '2027-03-10T12:00:00.050Z',
  '2027-03-10 12:00:00.123456+00': '2027-03-10T12:00:00.123Z',
  '2027-03-10 17:30:00.5+05:30': '2027-03-10T12:00:00.500Z',
  '1900-01-01 00:19:32+00:19:32': '1900-01-01T00:00:00.000Z',
};

describe("PostgreSQL's timestamp", () => {
  for (const [text, expected] of Object.entries(EXPECTED_INSTANTS))
    it(`${text} is ${expected}`, () => assert.equal(convertToInstant(text), expected));
});

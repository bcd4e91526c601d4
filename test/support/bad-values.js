import fc from 'fast-check';

const SEED = 2027;

/** Random text does not compress, so it takes its full size in a database index. */
function createRandomText(length, [min, max]) {
  const codePoints = fc.sample(fc.noBias(fc.integer({ min, max })), {
    seed: SEED,
    numRuns: length,
  });
  return String.fromCodePoint(...codePoints);
}

const PRINTABLE_ASCII = [0x21, 0x7e];
const FOUR_BYTE_IDEOGRAPHS = [0x20000, 0x2a6df];
// NFKC expands each of these to as many as six characters, and U+FDFA to eighteen.
const SQUARED_KATAKANA = [0x3300, 0x3357];

export const BAD_TEXTS = [
  ...['', ' ', 'a\0b', '\ud800', '\udc00a', '__proto__', 'constructor', '_', '1e99', '-5'],
  'x'.repeat(4000),
  createRandomText(4000, PRINTABLE_ASCII),
  createRandomText(200, FOUR_BYTE_IDEOGRAPHS),
  createRandomText(200, SQUARED_KATAKANA),
  '\ufdfa'.repeat(200),
  '\u0001'.repeat(200),
  ...['Mars/Olympus', '+25:00', '+05:30', 'Factory', 'SystemV/AST4', 'en-u-nu-x', 'und'],
  ...['2027-02-30', '0000-01-01', '1900-01-01', '2999-12-31', '2027-02-30T00:00:00Z_x'],
  ...['2027-02-30T10:00:00Z', '2027-03-10T23:59:60Z', `2027-03-10T12:00:00.${'9'.repeat(99)}Z`],
  ...['0000-01-01T00:00:00+14:00', '1900-01-01T00:00:00+23:59'],
  ...['2999-12-31T23:59:59-23:59', '9999-12-31T23:59:59-12:00'],
];

export const BAD_VALUES = [
  ...[undefined, null, true, [], [null], {}, { toString: null }],
  ...[-1, 0, 0.5, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1 - 2 ** 53, 1e308, 5e-324],
  ...BAD_TEXTS,
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: SEED, numRuns: 5 }),
];

/** Whole bodies that are deeply nested, huge or malformed. */
export const BAD_JSON_TEXTS = [
  '['.repeat(100_000) + ']'.repeat(100_000),
  `${'{"a":'.repeat(40_000)}0${'}'.repeat(40_000)}`,
  JSON.stringify(Array(100_000).fill(0)),
  JSON.stringify('x'.repeat(300_000)),
  ...['', '{', '\0', '1e999', '{"__proto__":{"id":1}}', '{"constructor":{"prototype":{}}}'],
];

/** Yields every copy of `value` in which one part, at any depth, is one of `badValues`. */
export function* generateCorruptions(value, badValues) {
  yield* badValues;
  if (typeof value !== 'object' || Buffer.isBuffer(value)) return;
  for (const [key, part] of Object.entries(value)) {
    for (const corrupted of generateCorruptions(part, badValues))
      yield Object.assign(structuredClone(value), { [key]: corrupted });
  }
}

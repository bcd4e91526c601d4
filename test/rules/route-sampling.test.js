import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { lastPoints, newSampler, pathMetres, sampleFixes } from '@kissmile/core';
import fc from 'fast-check';

const fix = (seconds, lat, more) => ({ t: seconds * 1000, lat, lng: 10, accuracyM: 10, ...more });
const NULL_ISLAND = (seconds) => fix(seconds, 0, { lng: 0 });

function record(...batches) {
  let sampler = newSampler(0);
  const points = batches.flatMap((fixes) => {
    const run = sampleFixes(sampler, fixes);
    sampler = JSON.parse(JSON.stringify(run.sampler));
    return run.points;
  });
  return [...points, ...lastPoints(sampler)];
}
const metresOf = (...fixes) => Math.round(pathMetres(record(fixes)));

describe('route sampling', () => {
  it('adds nothing while parked', () => {
    const fixes = Array.from({ length: 121 }, (_, index) =>
      fix(index * 10, index % 2 ? 45.0001 : 45),
    );
    assert.deepEqual(
      [Math.round(pathMetres(fixes)), metresOf(...fixes), record(fixes).length],
      [1334, 0, 121],
    );
  });

  it('records at 20 m or after 10 s, and not before', () => {
    const points = record([
      fix(0, 45),
      fix(2, 45.0001),
      fix(4, 45.0002),
      fix(13, 45.0003),
      fix(14, 45.0003),
    ]);
    assert.deepEqual(
      points.map(({ t, lat }) => [Date.parse(t), lat]),
      [
        [0, 45],
        [4000, 45.0002],
        [14_000, 45.0002],
      ],
    );
  });

  it('drops a lone fix that could only be reached and left at over 70 m/s', () => {
    assert.equal(metresOf(fix(0, 45), fix(10, 45.001), NULL_ISLAND(20), fix(30, 45.003)), 334);
  });

  it('drops such a fix also when it is the first, the second or the last', () => {
    assert.equal(metresOf(NULL_ISLAND(0), fix(10, 45), fix(20, 45.003)), 334);
    assert.equal(metresOf(fix(0, 45), NULL_ISLAND(10), fix(20, 45.003)), 334);
    assert.equal(metresOf(fix(0, 45), fix(10, 45.003), NULL_ISLAND(20)), 334);
  });

  it('keeps a tunnel', () => {
    assert.equal(metresOf(fix(0, 45), fix(10, 45.003), fix(160, 45.048), fix(170, 45.051)), 5671);
  });

  it('keeps a jump after which travel goes on', () => {
    assert.equal(metresOf(fix(0, 45), fix(10, 45.003), fix(20, 45.048), fix(30, 45.051)), 5671);
  });

  it('drops fixes from before Start, and those of poor or unknown accuracy', () => {
    const poor = [50.1, 0, -1, null].map((accuracyM, index) =>
      fix(11 + index, 45.002, { accuracyM }),
    );
    assert.equal(
      metresOf(fix(-10, 44.999), fix(0, 45), ...poor, fix(20, 45.001, { accuracyM: 50 })),
      111,
    );
  });

  it("keeps a ride's only fix", () => {
    assert.equal(record([fix(0, 45)]).length, 1);
  });

  it('gives the same numbered points however fixes are batched, shuffled or repeated', () => {
    const moves = fc.array(
      fc.record({ north: fc.integer({ min: -40, max: 40 }), accuracyM: fc.nat(60) }),
      { size: 'medium' },
    );
    const property = fc.property(moves, fc.nat(60), fc.nat(5), (drive, cut, overlap) => {
      const fixes = drive.map(({ north, accuracyM }, index) =>
        fix(index * 4, 45 + north / 10_000, { accuracyM }),
      );
      const whole = record(fixes);
      assert.deepEqual(record(fixes.slice(0, cut + overlap).reverse(), fixes.slice(cut)), whole);
      assert.ok(whole.every(({ seq }, index) => seq === index));
    });
    fc.assert(property, { seed: 1 });
  });
});

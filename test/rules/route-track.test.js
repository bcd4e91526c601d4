import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { pathMetres } from '@kissmile/core';
import {
  EMPTY_TRACK,
  extendTrack,
} from '@kissmile/mobile-app/features/tasks/services/routeTrack.js';
import fc from 'fast-check';

const pointAt = (seq) => ({ seq, lat: 45 + seq / 5000, lng: 10 + Math.sin(seq) / 5000 });

describe("the phone's track of a ride", () => {
  it('measures every point and draws 1,000 at most, however the batches overlap', () => {
    const batches = fc.array(fc.tuple(fc.integer({ min: 1, max: 1500 }), fc.nat(50)), {
      minLength: 1,
    });
    const property = fc.property(batches, (sizes) => {
      const points = [];
      let track = EMPTY_TRACK;
      for (const [added, repeated] of sizes) {
        for (let count = 0; count < added; count++) points.push(pointAt(points.length));
        track = extendTrack(track, points.slice(-added - repeated));
      }
      assert.ok(Math.abs(track.distanceM - pathMetres(points)) < 0.001);
      assert.ok(track.points.length <= 1000);
      assert.deepEqual([track.points[0], track.points.at(-1)], [points[0], points.at(-1)]);
    });
    fc.assert(property, { seed: 5, numRuns: 50 });
  });
});

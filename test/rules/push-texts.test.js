import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { CATALOGS } from '@kissmile/backend/src/i18n/index.js';
import { NOTIFICATION_KINDS } from '@kissmile/core';

for (const [language, { push }] of Object.entries(CATALOGS)) {
  describe(`the push texts in ${language}`, () => {
    for (const taskKind of ['pickup', 'shopping']) {
      it(`differ for each step of a ${taskKind} task`, () => {
        const kinds = NOTIFICATION_KINDS.filter((kind) => kind.startsWith(taskKind));
        const texts = kinds.map((kind) => push[kind]);
        assert.deepEqual(texts, [...new Set(texts)]);
      });
    }
  });
}

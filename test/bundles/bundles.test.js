import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { before, describe, it } from 'node:test';
import { BUNDLE_DIRECTORY, ROOT } from '../../dev/server/expo.js';

const MAX_BUNDLE_BYTES = 5_000_000;

const readJson = async (path) => JSON.parse(await readFile(path, 'utf8'));

async function listDevOnlyPackages() {
  const [root, dev, preview, app] = await Promise.all(
    ['.', 'dev', 'dev/preview', 'mobile-app'].map((name) =>
      readJson(`${ROOT}${name}/package.json`),
    ),
  );
  const names = Object.keys({
    ...root.devDependencies,
    ...dev.devDependencies,
    ...preview.devDependencies,
  });
  return names.filter((name) => !app.dependencies[name]);
}

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    let bundlePath;
    let sourcePaths;

    before(async () => {
      const { fileMetadata } = await readJson(`${BUNDLE_DIRECTORY}/metadata.json`);
      bundlePath = `${BUNDLE_DIRECTORY}/${fileMetadata[platform].bundle}`;
      // The bundler's generated modules have names that are not paths.
      const { sources } = await readJson(`${bundlePath}.map`);
      sourcePaths = sources.filter((source) => source.startsWith('/'));
    });

    it('holds nothing from dev/, test/, bench/ or backend/', () => {
      const topDirectories = new Set(sourcePaths.map((path) => path.split('/')[1]));
      assert.deepEqual(topDirectories, new Set(['core', 'mobile-app', 'node_modules']));
    });

    it('holds no package that only development needs', async () => {
      const bundledNames = (await listDevOnlyPackages()).filter((name) =>
        sourcePaths.some((path) => path.includes(`/node_modules/${name}/`)),
      );
      assert.deepEqual(bundledNames, []);
    });

    it(`is at most ${MAX_BUNDLE_BYTES} bytes`, async () => {
      const { size } = await stat(bundlePath);
      assert.ok(size <= MAX_BUNDLE_BYTES, `size is ${size}`);
    });
  });
}

import { readdirSync, readFileSync } from 'node:fs';
import { ROOT } from '../../dev/server/expo.js';

const VARIANT_SUFFIX = /_(zero|one|other|subject)$/;
const SOURCE_FILE = /\.jsx?$/;
const CATALOG_FILE = /(^|\/)(node_modules|android|ios|locales)\/|i18n\/(en|es|fr|zh-Hant)\.js$/;

/** Returns `catalog`'s messages by their dotted keys. */
export function flattenCatalog(catalog, prefix = '') {
  const parts = Object.entries(catalog).map(([name, value]) =>
    typeof value === 'string'
      ? { [prefix + name]: value }
      : flattenCatalog(value, `${prefix}${name}.`),
  );
  return Object.assign({}, ...parts);
}

/** Returns the keys as code names them, without i18next's plural and context suffixes. */
export const listBaseKeys = (catalog) => [
  ...new Set(Object.keys(flattenCatalog(catalog)).map((key) => key.replace(VARIANT_SUFFIX, ''))),
];

/** Returns the text of all code under `directory`, except the catalogues. */
export function readSources(directory) {
  return readdirSync(ROOT + directory, { recursive: true })
    .filter((path) => SOURCE_FILE.test(path) && !CATALOG_FILE.test(path))
    .map((path) => readFileSync(`${ROOT}${directory}/${path}`, 'utf8'))
    .join('\n');
}

/** Returns a RegExp for each template literal in `source` that looks like a dotted key. */
export function listKeyPatterns(source) {
  const templates = source.match(/`(?:[\w.]|\$\{[^}`]+\})+`/g) ?? [];
  return templates
    .map((template) => template.slice(1, -1).split(/\$\{[^}]+\}/))
    .filter((fixedParts) => /\w/.test(fixedParts.join('')) && fixedParts.join('').includes('.'))
    .map(
      (fixedParts) => new RegExp(`^${fixedParts.join('([\\w.]+)').replace(/\.(?!\])/g, '\\.')}$`),
    );
}

/** A key is used if `source` names it, or has a template for it and mentions each variable part. */
export function findUnusedKeys(keys, source) {
  const patterns = listKeyPatterns(source);
  const words = new Set(source.match(/\w+/g));
  const fitsPattern = (key) =>
    patterns.some((pattern) =>
      pattern
        .exec(key)
        ?.slice(1)
        .flatMap((part) => part.split('.'))
        .every((word) => words.has(word)),
    );
  return keys.filter((key) => !source.includes(`'${key}'`) && !fitsPattern(key));
}

import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { flattenCatalogue, readCatalogue } from '@perron/locales/catalogueFiles';
import { removePluralSuffix } from './translationChecks.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const SOURCE_DIRECTORIES = [
  'mobile/src',
  'server/src',
  'planner/src',
  'rules/src',
  'locales/src',
  'dev/stand-ins',
];
const SOURCE_FILES = ['mobile/App.js', 'mobile/app.config.js'];

function readSource() {
  const files = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
      .filter((file) => /(?<!\.test)\.(js|eta)$/.test(file))
      .map((file) => path.join(directory, file)),
  );
  return [...SOURCE_FILES, ...files]
    .map((file) => readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8'))
    .join('\n');
}

const source = readSource();
const catalogue = readCatalogue('en');
const keys = [...new Set([...flattenCatalogue(catalogue).keys()].map(removePluralSuffix))];

function findInSource(pattern) {
  return new Set(Array.from(source.matchAll(pattern), (match) => match[1]));
}

test('every key is used', () => {
  const literals = findInSource(/'(\w+(?:\.\w+)+)'/g);
  const dynamicPrefixes = findInSource(/`([\w.]+)\.\$\{/g);
  const words = findInSource(/(\w+)/g);

  // t(`modes.${mode}`) uses modes.bus only if the word "bus" occurs in the source.
  function isUsedDynamically(key) {
    const segments = key.split('.');
    return dynamicPrefixes.has(segments.slice(0, -1).join('.')) && words.has(segments.at(-1));
  }

  assert.deepEqual(
    keys.filter((key) => !literals.has(key) && !isUsedDynamically(key)),
    [],
  );
});

test('every literal key in the source exists', () => {
  const translatedKeys = findInSource(/\bt\(\s*'([\w.]+)'/g);
  // Also catches keys outside a call, such as the branches of a conditional.
  const keyLikeLiterals = [...findInSource(/'(\w+(?:\.\w+)+)(?<!\.txt|\.json|\.zip)'/g)].filter(
    (literal) => literal.split('.')[0] in catalogue,
  );

  assert.deepEqual(
    [...translatedKeys, ...keyLikeLiterals].filter((key) => !keys.includes(key)),
    [],
  );
});

test('every dynamic key in the source has a group in the catalogue', () => {
  const prefixes = [...findInSource(/\bt\(\s*`([\w.]+\.)\$\{/g)];

  assert.deepEqual(
    prefixes.filter((prefix) => !keys.some((key) => key.startsWith(prefix))),
    [],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flattenCatalogue, readCatalogue } from '@perron/locales/catalogueFiles';
import { DEFAULT_LANGUAGE, LANGUAGE_TAGS } from '@perron/locales/languages';
import { findMissingGlyphs } from './fontCoverage.js';
import {
  findChangedPlaceholders,
  findEnglishText,
  findMissingKeys,
  findUnknownKeys,
} from './translationChecks.js';

// CATALOGUES=de,fr limits the checks to those languages.
const TAGS = process.env.CATALOGUES?.split(',') ?? LANGUAGE_TAGS;
const english = flattenCatalogue(readCatalogue(DEFAULT_LANGUAGE));

function assertNoProblems(problems) {
  assert.ok(problems.length === 0, problems.join(' | '));
}

for (const tag of TAGS) {
  const translation = flattenCatalogue(readCatalogue(tag));

  test(`${tag} has every key and plural form`, () => {
    assertNoProblems(findMissingKeys(tag, english, translation));
  });

  test(`${tag} has no unknown key`, () => {
    assertNoProblems(findUnknownKeys(tag, english, translation));
  });

  test(`${tag} keeps every placeholder`, () => {
    assertNoProblems(findChangedPlaceholders(tag, english, translation));
  });

  test(`${tag} has a glyph for every character`, () => {
    assertNoProblems(findMissingGlyphs(tag));
  });

  if (tag !== DEFAULT_LANGUAGE) {
    test(`${tag} has no text left in English`, () => {
      assertNoProblems(findEnglishText(tag, english, translation));
    });
  }
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES, matchLanguage, searchLanguages } from './languages.js';

const EXPECTED_MATCHES = {
  'nl-BE': 'nl',
  'pt-BR': 'pt',
  zh: 'zh-Hans',
  'zh-TW': 'zh-Hant',
  zh_HK: 'zh-Hant',
  'zh-Hans-HK': 'zh-Hans',
  no: 'nb',
  'nn-NO': 'nb',
  iw: 'he',
  'in-ID': 'id',
  'is-IS': 'en',
};

function getTags(languages) {
  return languages.map((language) => language.tag);
}

for (const [locale, expected] of Object.entries(EXPECTED_MATCHES)) {
  test(`${locale} matches ${expected}`, () => {
    assert.equal(matchLanguage(locale), expected);
  });
}

test('the first supported language of the device wins', () => {
  assert.equal(matchLanguage(['is-IS', 'da-DK', 'de-DE']), 'da');
});

test('a missing locale matches English', () => {
  assert.equal(matchLanguage(null), 'en');
});

test('Arabic, Persian, Urdu and Hebrew are right-to-left', () => {
  const rightToLeftLanguages = LANGUAGES.filter((language) => language.direction === 'rtl');
  assert.deepEqual(getTags(rightToLeftLanguages), ['ar', 'fa', 'ur', 'he']);
});

test('search ignores case, accents and surrounding spaces', () => {
  assert.deepEqual(getTags(searchLanguages(' CESTINA ')), ['cs']);
});

test('search matches the English name', () => {
  assert.deepEqual(getTags(searchLanguages('chinese')), ['zh-Hans', 'zh-Hant']);
});

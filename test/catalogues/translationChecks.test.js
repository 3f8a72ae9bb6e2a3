import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  findChangedPlaceholders,
  findEnglishText,
  findMissingKeys,
  findUnknownKeys,
} from './translationChecks.js';

const STOPS = { stops_one: '{{count}} stop', stops_other: '{{count}} stops' };

function runCheck(check, tag, english, translation) {
  return check(tag, new Map(Object.entries(english)), new Map(Object.entries(translation)));
}

test('a blank text counts as missing', () => {
  assert.deepEqual(runCheck(findMissingKeys, 'nl', { pay: 'Pay' }, { pay: ' ' }), ['pay']);
});

test('Polish needs the plural forms that English lacks', () => {
  assert.deepEqual(runCheck(findMissingKeys, 'pl', STOPS, STOPS), ['stops_few', 'stops_many']);
});

test('a plural form that the language does not have is unknown', () => {
  assert.deepEqual(runCheck(findUnknownKeys, 'ja', STOPS, STOPS), ['stops_one']);
});

test('a translated placeholder name is reported', () => {
  const problems = runCheck(
    findChangedPlaceholders,
    'nl',
    { at: 'At {{time}}' },
    { at: 'Om {{tijd}}' },
  );
  assert.deepEqual(problems, ['at: expected {{time}}']);
});

test('the Arabic dual can omit the count', () => {
  assert.deepEqual(runCheck(findChangedPlaceholders, 'ar', STOPS, { stops_two: 'محطتان' }), []);
});

test('the Russian singular needs the count, because it also covers 21', () => {
  const problems = runCheck(findChangedPlaceholders, 'ru', STOPS, { stops_one: 'одна остановка' });
  assert.deepEqual(problems, ['stops_one: expected {{count}}']);
});

test('an English sentence after a translated one is reported', () => {
  const problems = runCheck(
    findEnglishText,
    'de',
    { failed: 'That failed. Please try again.' },
    { failed: 'Das hat nicht geklappt. Please try again.' },
  );
  assert.deepEqual(problems, ['failed: please try again']);
});

test('one English word in another script is reported', () => {
  const problems = runCheck(
    findEnglishText,
    'el',
    { buy: 'Buy tickets' },
    { buy: 'Αγορά tickets' },
  );
  assert.deepEqual(problems, ['buy: tickets']);
});

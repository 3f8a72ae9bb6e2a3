import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCatalogue } from './catalogueFiles.js';
import { LANGUAGE_TAGS } from './languages.js';
import { createTranslators } from './translator.js';

const { getFormatters } = createTranslators(readCatalogue);
const english = getFormatters('en');

test('every language shows Dutch 24-hour time in Latin digits', () => {
  for (const tag of LANGUAGE_TAGS) {
    assert.match(getFormatters(tag).formatTime('2027-01-07T23:05Z'), /^00[:.]05$/, tag);
  }
});

test('every language uses the Gregorian calendar', () => {
  for (const tag of LANGUAGE_TAGS) {
    assert.match(getFormatters(tag).formatCalendarDate('2027-01-07'), /2027/, tag);
  }
});

test('prices follow the conventions of the language', () => {
  const prices = ['en', 'nl', 'de'].map((tag) => getFormatters(tag).formatPrice(1250));
  assert.deepEqual(prices, ['€12.50', '€\u00a012,50', '12,50\u00a0€']);
});

test('tomorrow starts at Dutch midnight', () => {
  assert.equal(english.formatDay('2027-01-07T23:10Z', '2027-01-07T22:50Z'), 'Tomorrow');
});

test('a later day shows its date', () => {
  assert.match(english.formatDay('2027-01-09T12:00Z', '2027-01-07T12:00Z'), /^Sat,? 9 Jan$/);
});

test('a duration omits a unit that is zero', () => {
  assert.deepEqual([0, 42, 60, 78].map(english.formatDuration), [
    '0 min',
    '42 min',
    '1 h',
    '1 h 18 min',
  ]);
});

test('a spoken duration has no abbreviation', () => {
  assert.deepEqual([5, 61].map(english.formatSpokenDuration), ['5 minutes', '1 hour and 1 minute']);
});

test('a distance is rounded before its unit is chosen', () => {
  assert.deepEqual([42.4, 347, 996, 2449].map(english.formatDistance), [
    '42 m',
    '350 m',
    '1 km',
    '2.4 km',
  ]);
});

test('a Persian price has Latin digits on an engine that ignores the numbering system', (context) => {
  const { NumberFormat } = Intl;
  context.mock.method(Intl, 'NumberFormat', function (_locales, options) {
    return new NumberFormat('fa', options);
  });

  const { formatPrice } = createTranslators(readCatalogue).getFormatters('fa');

  assert.match(formatPrice(123_450), /1,234\.50/);
});

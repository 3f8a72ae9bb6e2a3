import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { createTranslators } from './translator.js';

const CATALOGUES = {
  en: { to: 'To {{stop}}' },
  ar: { to: 'إلى {{stop}}' },
  pt: { stops_one: '{{count}} paragem', stops_other: '{{count}} paragens' },
  'zh-Hant': { to: '往{{stop}}' },
};
const stop = "'s-Hertogenbosch (3a)";
const { getTranslator } = createTranslators((tag) => CATALOGUES[tag]);

test('a value in a right-to-left sentence is isolated', () => {
  assert.equal(getTranslator('ar')('to', { stop }), `إلى \u2068${stop}\u2069`);
});

test('a value in a left-to-right sentence is unchanged', () => {
  assert.equal(getTranslator('zh-Hant')('to', { stop }), `往${stop}`);
});

test('i18next syntax in a value stays text', () => {
  assert.equal(
    getTranslator('en')('to', { stop: '$t(to) {{stop}} $& $$' }),
    'To $t(to) {{stop}} $& $$',
  );
});

test('0 is plural in Portuguese, as in Portugal', () => {
  assert.equal(getTranslator('pt')('stops', { count: 0 }), '0 paragens');
});

test('a catalogue is loaded once, on first use', () => {
  const loadCatalogue = mock.fn((tag) => CATALOGUES[tag]);
  const translators = createTranslators(loadCatalogue);

  translators.getTranslator('ar');
  translators.getTranslator('ar');

  assert.deepEqual(
    loadCatalogue.mock.calls.flatMap((call) => call.arguments),
    ['en', 'ar'],
  );
});

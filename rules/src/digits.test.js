import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizeDigits } from './digits.js';

const DIGITS_BY_SCRIPT = {
  Arabic: '٠١٢٣٤٥٦٧٨٩',
  Persian: '۰۱۲۳۴۵۶۷۸۹',
  Devanagari: '०१२३४५६७८९',
  Thai: '๐๑๒๓๔๕๖๗๘๙',
  'full-width': '０１２３４５６７８９',
};

for (const [script, digits] of Object.entries(DIGITS_BY_SCRIPT)) {
  test(`converts ${script} digits to ASCII`, () => {
    assert.equal(normalizeDigits(digits), '0123456789');
  });
}

test('leaves other characters unchanged', () => {
  assert.equal(normalizeDigits('Spoor ٣a, 12-01'), 'Spoor 3a, 12-01');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPublicHolidays } from './holidays.js';

test('lists the public holidays of 2027', () => {
  const monthsAndDays = getPublicHolidays(2027).map((date) => date.replace('2027-', ''));
  assert.equal(
    monthsAndDays.join(' '),
    '01-01 03-26 03-28 03-29 04-27 05-05 05-06 05-16 05-17 12-25 12-26',
  );
});

test("King's Day moves to Saturday when 27 April is a Sunday", () => {
  const lateAprilHolidays = getPublicHolidays(2025).filter((date) => /-04-2[67]$/.test(date));
  assert.deepEqual(lateAprilHolidays, ['2025-04-26']);
});

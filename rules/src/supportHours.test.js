import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_SUPPORT_HOURS, getSupportStatus } from './supportHours.js';

function describeStatus(now, hours = DEFAULT_SUPPORT_HOURS) {
  const { isOpen, opensAt, closesAt } = getSupportStatus(hours, now);
  return isOpen ? ['open', closesAt] : ['closed', opensAt];
}

// prettier-ignore
const CASES = [
  ['a weekday at 05:59', '2027-01-07T05:59+01:00', 'closed', '2027-01-07T06:00+01:00'],
  ['a weekday at 06:00', '2027-01-07T06:00+01:00', 'open', '2027-01-07T23:00+01:00'],
  ['a weekday at 22:59:59', '2027-01-07T22:59:59+01:00', 'open', '2027-01-07T23:00+01:00'],
  ['Friday at 23:00', '2027-01-08T23:00+01:00', 'closed', '2027-01-09T07:00+01:00'],
  ['Saturday at 06:30', '2027-01-09T06:30+01:00', 'closed', '2027-01-09T07:00+01:00'],
  ['Monday at 00:30, still Sunday in UTC', '2027-01-11T00:30+01:00', 'closed', '2027-01-11T06:00+01:00'],
  ['Easter Monday at 06:30', '2027-03-29T06:30+02:00', 'closed', '2027-03-29T07:00+02:00'],
  ["New Year's Eve at 23:30", '2026-12-31T23:30+01:00', 'closed', '2027-01-01T07:00+01:00'],
  ['the night that summer time starts', '2027-03-27T23:30+01:00', 'closed', '2027-03-28T07:00+02:00'],
  ['the night that summer time ends', '2027-10-31T02:30+02:00', 'closed', '2027-10-31T07:00+01:00'],
];

for (const [name, now, expectedState, expectedChange] of CASES) {
  test(`on ${name}, support is ${expectedState} until ${expectedChange}`, () => {
    assert.deepEqual(describeStatus(now), [expectedState, new Date(expectedChange)]);
  });
}

test('an added holiday has the weekend hours', () => {
  const hours = { ...DEFAULT_SUPPORT_HOURS, holidays: ['2027-02-08'] };
  assert.deepEqual(describeStatus('2027-02-08T06:30+01:00', hours), [
    'closed',
    new Date('2027-02-08T07:00+01:00'),
  ]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getAge, getFareClass } from './fareClasses.js';

const DEPARTURE = '2027-03-09T09:00:00+01:00';

for (const [description, birthDate, expected] of [
  ['the day before turning 4', '2023-03-10', 'under4'],
  ['turning 4', '2023-03-09', 'child4to11'],
  ['the day before turning 12', '2015-03-10', 'child4to11'],
  ['turning 12', '2015-03-09', 'adult'],
  ['the day before turning 65', '1962-03-10', 'adult'],
  ['turning 65', '1962-03-09', 'senior65'],
  ['with no birth date', null, 'adult'],
]) {
  test(`a traveller ${description} is ${expected}`, () => {
    assert.equal(getFareClass(birthDate, DEPARTURE), expected);
  });
}

test('the Dutch date of departure decides, not the UTC date', () => {
  assert.equal(getFareClass('2015-03-10', '2027-03-09T23:30:00Z'), 'adult');
});

test('someone born on 29 February ages on 1 March in other years', () => {
  assert.equal(getAge('2020-02-29', '2027-02-28'), 6);
  assert.equal(getAge('2020-02-29', '2027-03-01'), 7);
});

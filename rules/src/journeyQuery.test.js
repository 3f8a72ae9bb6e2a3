import assert from 'node:assert/strict';
import { test } from 'node:test';
import { journeyQuerySchema } from './journeyQuery.js';

function parseQueryWithTime(time) {
  return journeyQuerySchema.safeParse({
    from: { lat: 52.38, lon: 4.9 },
    to: { lat: 52.09, lon: 5.11 },
    time,
  });
}

for (const time of [
  '2027-03-10T09:00+01:00',
  '2027-03-10T09:00:00+01:00',
  '2027-03-10T08:00:00.000Z',
]) {
  test(`reads the time ${time} as 08:00 UTC`, () => {
    assert.equal(Date.parse(parseQueryWithTime(time).data.time), Date.UTC(2027, 2, 10, 8));
  });
}

test('refuses a time without an offset, and names the cause', () => {
  assert.match(parseQueryWithTime('2027-03-10T09:00:00').error.issues[0].message, /with an offset/);
});

test('refuses a time that is not a string', () => {
  assert.equal(parseQueryWithTime({ toString: 1 }).success, false);
});

test('refuses a year after 2099', () => {
  assert.match(parseQueryWithTime('2100-01-01T09:00Z').error.issues[0].message, /1970 to 2099/);
});

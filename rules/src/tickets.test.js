import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getTicketStatus, getTicketValidity } from './tickets.js';

const TICKET = { validFrom: '2027-03-09T08:00:00Z', validUntil: '2027-03-09T10:00:00Z' };

test('a ticket is valid from 30 minutes before planned boarding until 60 after arrival', () => {
  const journey = {
    arriveAt: '2027-03-09T09:00:00Z',
    legs: [
      { mode: 'walk', plannedDepartAt: '2027-03-09T08:20:00Z' },
      { mode: 'train', plannedDepartAt: '2027-03-09T08:30:00Z', departAt: '2027-03-09T08:38:00Z' },
    ],
  };
  assert.deepEqual(getTicketValidity(journey), {
    validFrom: new Date(TICKET.validFrom),
    validUntil: new Date(TICKET.validUntil),
  });
});

for (const [now, expected] of [
  ['2027-03-09T07:59:59Z', 'upcoming'],
  ['2027-03-09T08:00:00Z', 'active'],
  ['2027-03-09T09:59:59Z', 'active'],
  ['2027-03-09T10:00:00Z', 'expired'],
]) {
  test(`a ticket for 08:00 to 10:00 is ${expected} at ${now}`, () => {
    assert.equal(getTicketStatus({ ...TICKET, status: 'upcoming' }, now), expected);
  });
}

test('a refunded ticket stays refunded within its validity', () => {
  assert.equal(getTicketStatus({ ...TICKET, status: 'refunded' }, TICKET.validFrom), 'refunded');
});

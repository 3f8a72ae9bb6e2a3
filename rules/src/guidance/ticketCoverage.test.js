import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createJourney, createRide, formatInstant } from './testJourneys.js';
import { coversJourney, findJourneyTicket } from './ticketCoverage.js';

const journey = createJourney(createRide('A 08:00, C 08:20'));
const ticket = {
  journeyId: journey.id,
  journey,
  status: 'active',
  operatorIds: ['ns'],
  validFrom: formatInstant('07:30'),
  validUntil: formatInstant('09:20'),
};

describe('coversJourney', () => {
  test('accepts a later ride of the same operator that arrives as the ticket expires', () => {
    assert.equal(coversJourney(ticket, createJourney(createRide('B 09:00, C 09:20'))), true);
  });

  test('rejects a ride that arrives after the ticket expires', () => {
    assert.equal(coversJourney(ticket, createJourney(createRide('B 09:00, C 09:21'))), false);
  });

  test('rejects another operator', () => {
    assert.equal(
      coversJourney(
        ticket,
        createJourney(createRide('B 08:30, C 08:40', { operatorId: 'arriva' })),
      ),
      false,
    );
  });
});

describe('findJourneyTicket', () => {
  test('finds the ticket of a journey that was replaced', () => {
    assert.equal(
      findJourneyTicket([ticket], createJourney(createRide('B 08:30, C 08:40')), [journey.id]),
      ticket,
    );
  });

  test('finds the ticket of the same rides under another journey id', () => {
    assert.equal(findJourneyTicket([ticket], { ...journey, id: 'other' }, []), ticket);
  });

  test('ignores a ticket between other stops', () => {
    assert.equal(
      findJourneyTicket([ticket], createJourney(createRide('A 08:00, D 08:30')), []),
      undefined,
    );
  });

  test('ignores a refunded ticket', () => {
    assert.equal(findJourneyTicket([{ ...ticket, status: 'refunded' }], journey, []), undefined);
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDelayMinutes, getJourneyTags, sortJourneys } from './journeys.js';

function createJourney(id, overrides) {
  return {
    id,
    durationMin: 40,
    priceCents: 900,
    co2Grams: 500,
    transfers: 1,
    departAt: '2027-03-09T08:00:00Z',
    ...overrides,
  };
}

function getSortedIds(journeys, preference) {
  return sortJourneys(journeys, preference).map((journey) => journey.id);
}

test('tags each journey with the preferences under which it sorts first', () => {
  const journeys = [
    createJourney('a', { co2Grams: 100 }),
    createJourney('b', { durationMin: 30 }),
    createJourney('c', { priceCents: 800 }),
  ];
  assert.deepEqual(
    journeys.map((journey) => getJourneyTags(journey, journeys)),
    [['greenest'], ['fastest'], ['cheapest']],
  );
});

test('breaks a tie by fewest transfers, and then by departure', () => {
  const departAt = '2027-03-09T08:30:00Z';
  const journeys = [
    createJourney('late', { departAt }),
    createJourney('early'),
    createJourney('direct', { departAt, transfers: 0 }),
  ];
  assert.deepEqual(getSortedIds(journeys, 'fastest'), ['direct', 'early', 'late']);
});

test('sorts a journey with no price last under cheapest', () => {
  const journeys = [createJourney('unpriced', { priceCents: null }), createJourney('priced')];
  assert.deepEqual(getSortedIds(journeys, 'cheapest'), ['priced', 'unpriced']);
});

test('never tags a journey with no price as cheapest', () => {
  const journey = createJourney('unpriced', { priceCents: null });
  assert.deepEqual(getJourneyTags(journey, [journey]), ['fastest', 'greenest']);
});

test('counts a delay in displayed minutes', () => {
  assert.equal(getDelayMinutes('2027-03-09T08:00:50Z', '2027-03-09T08:01:10Z'), 1);
});

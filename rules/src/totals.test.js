import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getClassFareCents, priceOrder } from './totals.js';

const MULTIPLIERS = { adult: 1, child4to11: 0.5, senior65: 0.66 };

test('ages 67, 3, 7 and 13 pay 6,470 cents for three tickets on a fare of 2,995', () => {
  const journey = { priceCents: 2995, departAt: '2027-03-09T09:00:00+01:00' };
  const travellers = [67, 3, 7, 13].map((age) => ({ birthDate: `${2027 - age}-01-01` }));

  const { travellers: pricedTravellers, ...totals } = priceOrder(journey, travellers, MULTIPLIERS);

  assert.deepEqual(
    pricedTravellers.map(({ priceCents }) => priceCents),
    [1977, 0, 1498, 2995],
  );
  assert.deepEqual(totals, { ticketCount: 3, feeCents: 0, totalCents: 6470 });
});

test('an exact half cent rounds up even where the floating-point product falls below it', () => {
  assert.equal(getClassFareCents(50, 'senior65', { senior65: 0.57 }), 29);
});

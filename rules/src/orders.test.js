import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getRefundError, getSaleError } from './orders.js';

const NOW = '2027-03-09T08:12:00Z';
const DELAYED_RIDE = {
  mode: 'train',
  plannedDepartAt: '2027-03-09T08:10:00Z',
  departAt: '2027-03-09T08:18:00Z',
};
const JOURNEY = { status: 'ok', priceCents: 900, legs: [DELAYED_RIDE] };
const ORDER = { kind: 'tickets', status: 'paid', validFrom: '2027-03-09T08:13:00Z' };

for (const [description, changes, expected] of [
  ['whose vehicle is late and has not left', {}, null],
  [
    'whose vehicle has left',
    { legs: [{ mode: 'bus', departAt: '2027-03-09T08:11:00Z' }] },
    'journey_departed',
  ],
  ['with a cancelled trip', { status: 'cancelled' }, 'journey_disrupted'],
  ['with a missed connection', { status: 'missed_connection' }, 'journey_disrupted'],
  ['with no price', { priceCents: null }, 'journey_not_for_sale'],
  ['that is free', { priceCents: 0 }, 'journey_not_for_sale'],
]) {
  test(`the sale error of a journey ${description} is ${expected}`, () => {
    assert.equal(getSaleError({ ...JOURNEY, ...changes }, NOW), expected);
  });
}

for (const [description, changes, expected] of [
  ['an upcoming order', {}, null],
  ['an order at validFrom', { validFrom: NOW }, 'refund_too_late'],
  ['a refunded order', { status: 'refunded' }, 'already_refunded'],
  ['an unpaid order', { status: 'pending' }, 'not_refundable'],
  ['a swipe order', { kind: 'swipe' }, 'not_refundable'],
]) {
  test(`the refund error of ${description} is ${expected}`, () => {
    assert.equal(getRefundError({ ...ORDER, ...changes }, NOW), expected);
  });
}

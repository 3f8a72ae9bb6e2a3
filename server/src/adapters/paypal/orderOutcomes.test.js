import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toOutcome } from './orderOutcomes.js';

for (const [liabilityShift, enrollment, expected] of [
  ['POSSIBLE', 'Y', 'approved'],
  ['NO', 'Y', 'declined'],
  ['NO', 'N', 'approved'],
  ['NO', 'B', 'approved'],
  ['UNKNOWN', 'U', 'declined'],
]) {
  test(`liability shift ${liabilityShift} with enrollment ${enrollment} is ${expected}`, () => {
    const card = {
      authentication_result: {
        liability_shift: liabilityShift,
        three_d_secure: { enrollment_status: enrollment },
      },
    };
    assert.equal(toOutcome({ status: 'APPROVED', payment_source: { card } }).status, expected);
  });
}

for (const [captureStatus, expected] of [
  ['COMPLETED', 'captured'],
  ['REFUNDED', 'captured'],
  ['PENDING', 'processing'],
  ['DECLINED', 'declined'],
  ['FAILED', 'declined'],
]) {
  test(`a COMPLETED order with a ${captureStatus} capture is ${expected}`, () => {
    const captures = [{ status: captureStatus, amount: { currency_code: 'EUR', value: '19.99' } }];
    const order = { status: 'COMPLETED', purchase_units: [{ payments: { captures } }] };
    assert.equal(toOutcome(order).status, expected);
  });
}

test('an approved bank payment is left for PayPal to capture', () => {
  assert.equal(
    toOutcome({ status: 'APPROVED', payment_source: { ideal: {} } }).status,
    'processing',
  );
});

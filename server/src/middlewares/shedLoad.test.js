import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shedLoad } from './shedLoad.js';

/** Returns the status of each request: `{ now, idle }` is its time and the idle total by then. */
function sendRequests(t, requests) {
  const middleware = shedLoad({ maxBusyMs: 500 });
  let currentRequest;
  t.mock.method(performance, 'now', () => currentRequest.now);
  t.mock.method(performance, 'eventLoopUtilization', () => ({ idle: currentRequest.idle ?? 0 }));

  return requests.map((request) => {
    currentRequest = request;
    try {
      middleware({ path: request.path ?? '/api/places' }, {}, () => {});
      return 200;
    } catch (error) {
      return error.status;
    }
  });
}

test('requests are refused once the event loop has been busy for maxBusyMs', (t) => {
  const statuses = sendRequests(t, [{ now: 0 }, { now: 499 }, { now: 500 }, { now: 501 }]);
  assert.deepEqual(statuses, [200, 200, 200, 503]);
});

test('requests are served again as soon as the event loop has been idle', (t) => {
  const statuses = sendRequests(t, [{ now: 0 }, { now: 500 }, { now: 501 }, { now: 503, idle: 1 }]);
  assert.deepEqual(statuses, [200, 200, 503, 200]);
});

test('a saturated server still serves one request per interval', (t) => {
  const statuses = sendRequests(t, [{ now: 0 }, { now: 600 }, { now: 610 }, { now: 620 }]);
  assert.deepEqual(statuses, [200, 200, 503, 200]);
});

/** Returns the status of a request 51 ms into a busy period that follows a refusal at 501 ms. */
function getStatusInLaterBusyPeriod(t, startTime) {
  const busyPeriod = [0, 50, 51].map((offsetMs) => ({ now: startTime + offsetMs, idle: 1 }));
  return sendRequests(t, [{ now: 0 }, { now: 500 }, { now: 501 }, ...busyPeriod]).at(-1);
}

test('within a second of a refusal, a tenth of maxBusyMs is enough to refuse', (t) => {
  assert.equal(getStatusInLaterBusyPeriod(t, 600), 503);
});

test('a second after the last refusal, all of maxBusyMs applies again', (t) => {
  assert.equal(getStatusInLaterBusyPeriod(t, 1600), 200);
});

for (const path of [
  '/api/payments/webhook',
  '/api/orders',
  '/pay/orders/1/return',
  '/api/health',
]) {
  test(`a saturated server serves ${path}`, (t) => {
    assert.equal(sendRequests(t, [{ now: 0 }, { now: 600 }, { now: 601, path }]).at(-1), 200);
  });
}

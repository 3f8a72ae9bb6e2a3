import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shedLoad } from './shedLoad.js';

const LATE_TICKS = Array(10).fill(100);
const PUNCTUAL_TICKS = Array(10).fill(10);

/** Runs ticks of `tickDurationsMs`, then sends a request `delayMs` into the next tick. */
function sendRequestAfter(t, tickDurationsMs, delayMs) {
  let now = 0;
  t.mock.method(performance, 'now', () => now);
  t.mock.timers.enable({ apis: ['setInterval'] });
  const middleware = shedLoad({ maxEventLoopDelayMs: 50 });
  for (const durationMs of tickDurationsMs) {
    now += durationMs;
    t.mock.timers.tick(10);
  }
  now += delayMs;
  const next = t.mock.fn();
  middleware({}, {}, next);
  return { isServed: next.mock.callCount() === 1 };
}

test('a request that waits during an overload is refused', (t) => {
  assert.throws(() => sendRequestAfter(t, LATE_TICKS, 60), { code: 'service_unavailable' });
});

test('a request early in a tick is served during an overload', (t) => {
  assert.equal(sendRequestAfter(t, LATE_TICKS, 20).isServed, true);
});

test('a request after one long pause is served', (t) => {
  assert.equal(sendRequestAfter(t, [3000], 60).isServed, true);
});

test('a request that waits after the overload has ended is served', (t) => {
  assert.equal(sendRequestAfter(t, [...LATE_TICKS, ...PUNCTUAL_TICKS], 60).isServed, true);
});

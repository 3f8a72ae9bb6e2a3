import { setTimeout } from 'node:timers/promises';

/** Polls `getValue` until it returns something truthy, and returns that. */
export async function waitUntil(getValue, { timeoutMs = 30_000, intervalMs = 20 } = {}) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(intervalMs);
  }
  throw new Error(`Condition not met within timeoutMs=${timeoutMs}: ${getValue}`);
}

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { IndexSet } from './IndexSet.js';

describe('IndexSet', () => {
  it('returns each member once, in ascending order, across word boundaries', () => {
    const set = new IndexSet('test', 65);
    for (const index of [64, 31, 0, 32, 31, 63]) set.add(index);
    assert.deepEqual([...set.takeAll()], [0, 31, 32, 63, 64]);
  });

  it('is empty after takeAll', () => {
    const set = new IndexSet('test', 65);
    set.add(7);
    set.takeAll();
    assert.deepEqual([...set.takeAll()], []);
  });
});

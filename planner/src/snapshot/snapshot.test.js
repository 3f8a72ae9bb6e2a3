import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { decodeSnapshot, encodeSnapshot } from './codec.js';
import { createStringTable, findStringIndex, getString } from './stringTable.js';

describe('snapshot codec', () => {
  it('restores nested JSON values and typed arrays', () => {
    const tree = {
      name: 'Mariënberg',
      flags: new Uint8Array([1, 2, 3]),
      lists: [{ times: new Float64Array([0.5, -1]) }, null],
      slice: new Int32Array([1, 2, 3]).subarray(1),
    };
    assert.deepEqual(decodeSnapshot(encodeSnapshot(tree)), tree);
  });

  it('decodes without copying the shared memory', () => {
    const bytes = encodeSnapshot({ times: new Int32Array(4) });
    assert.ok(bytes.buffer instanceof SharedArrayBuffer);
    assert.equal(decodeSnapshot(bytes).times.buffer, bytes.buffer);
  });

  it('refuses a Map, which JSON would empty', () => {
    assert.throws(() => encodeSnapshot({ ids: new Map() }), /"ids"/);
  });

  it('refuses bytes that are no snapshot', () => {
    assert.throws(() => decodeSnapshot(new Uint8Array(16)), /magic number/);
  });
});

describe('string table', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 2 });

  it('returns every string', () => {
    const property = fc.property(fc.array(text), (strings) => {
      const table = createStringTable(strings);
      assert.deepEqual(
        strings.map((_, index) => getString(table, index)),
        strings,
      );
    });
    fc.assert(property, { seed: 1 });
  });

  it('finds what indexOf finds', () => {
    const property = fc.property(fc.array(text), text, (strings, other) => {
      const table = createStringTable(strings);
      for (const query of [...strings, other]) {
        assert.equal(findStringIndex(table, query), strings.indexOf(query));
      }
    });
    fc.assert(property, { seed: 2 });
  });
});

// Layout: magic number (4 bytes), header length (4 bytes), JSON header, aligned typed arrays.
const MAGIC_NUMBER = 0x50524e31;
const PREFIX_BYTES = 8;
const ALIGNMENT_BYTES = 8;
const ARRAY_TYPES = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};

function alignOffset(byteOffset) {
  return Math.ceil(byteOffset / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

/** Packs a tree of JSON values and typed arrays into bytes on one SharedArrayBuffer. */
export function encodeSnapshot(tree) {
  const byteOffsets = new Map();
  let bodyLength = 0;

  function replaceTypedArray(key, value) {
    if (value instanceof Map || value instanceof Set || typeof value === 'function') {
      throw new TypeError(`Snapshot property "${key}" is neither JSON nor a typed array`);
    }
    if (!ArrayBuffer.isView(value)) return value;
    if (!byteOffsets.has(value)) {
      byteOffsets.set(value, bodyLength);
      bodyLength = alignOffset(bodyLength + value.byteLength);
    }
    return { $array: [value[Symbol.toStringTag], byteOffsets.get(value), value.length] };
  }

  const header = new TextEncoder().encode(JSON.stringify(tree, replaceTypedArray));
  const bodyStart = alignOffset(PREFIX_BYTES + header.length);
  const bytes = new Uint8Array(new SharedArrayBuffer(bodyStart + bodyLength));
  const prefix = new DataView(bytes.buffer);
  prefix.setUint32(0, MAGIC_NUMBER);
  prefix.setUint32(4, header.length);
  bytes.set(header, PREFIX_BYTES);
  for (const [array, byteOffset] of byteOffsets) {
    const arrayBytes = new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
    bytes.set(arrayBytes, bodyStart + byteOffset);
  }
  return bytes;
}

/** Restores the tree. Its typed arrays are views on `bytes`, so threads share one copy. */
export function decodeSnapshot(bytes) {
  const prefix = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < PREFIX_BYTES || prefix.getUint32(0) !== MAGIC_NUMBER) {
    throw new Error('bytes do not start with the snapshot magic number');
  }
  const headerEnd = PREFIX_BYTES + prefix.getUint32(4);
  const header = new TextDecoder().decode(bytes.subarray(PREFIX_BYTES, headerEnd));
  const bodyStart = bytes.byteOffset + alignOffset(headerEnd);

  // Several times as fast as a JSON.parse reviver, which is also called for every string.
  function restoreTypedArrays(node) {
    if (node === null || typeof node !== 'object') return node;
    if (Array.isArray(node)) return node.map(restoreTypedArrays);
    if (node.$array) {
      const [typeName, byteOffset, length] = node.$array;
      return new ARRAY_TYPES[typeName](bytes.buffer, bodyStart + byteOffset, length);
    }
    for (const key of Object.keys(node)) node[key] = restoreTypedArrays(node[key]);
    return node;
  }

  return restoreTypedArrays(JSON.parse(header));
}

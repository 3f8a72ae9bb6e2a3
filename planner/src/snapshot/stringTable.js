// Strings as typed arrays, with an open-addressing hash index, so that threads can share them.
const EMPTY_SLOT = -1;

function hashString(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Returns the first slot in the probe sequence of `text` that is empty or holds a match. */
function findSlot(slots, text, getCandidate) {
  let slot = hashString(text) % slots.length;
  while (slots[slot] !== EMPTY_SLOT && getCandidate(slots[slot]) !== text) {
    slot = (slot + 1) % slots.length;
  }
  return slot;
}

/** Packs `strings` for `getString`. */
export function packStrings(strings) {
  const offsets = new Uint32Array(strings.length + 1);
  strings.forEach((text, index) => {
    offsets[index + 1] = offsets[index] + Buffer.byteLength(text);
  });
  return { bytes: new TextEncoder().encode(strings.join('')), offsets };
}

/** Packs `strings` for both `getString` and `findStringIndex`. */
export function createStringTable(strings) {
  const slots = new Int32Array(strings.length * 2 + 1).fill(EMPTY_SLOT);
  strings.forEach((text, index) => {
    const slot = findSlot(slots, text, (candidateIndex) => strings[candidateIndex]);
    if (slots[slot] === EMPTY_SLOT) slots[slot] = index;
  });
  return { ...packStrings(strings), slots };
}

export function getString({ bytes, offsets }, index) {
  const length = offsets[index + 1] - offsets[index];
  return Buffer.from(bytes.buffer, bytes.byteOffset + offsets[index], length).toString();
}

/** Returns the lowest index of `text` in `table`, or -1. */
export function findStringIndex(table, text) {
  return table.slots[findSlot(table.slots, text, (index) => getString(table, index))];
}

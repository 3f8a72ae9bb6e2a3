// A typo search reads thousands of terms. Slicing one string does that without decoding bytes.

export function createTermList(terms) {
  const offsets = new Uint32Array(terms.length + 1);
  terms.forEach((term, index) => (offsets[index + 1] = offsets[index] + term.length));
  return { text: terms.join(''), offsets };
}

export function getTerm({ text, offsets }, index) {
  return text.slice(offsets[index], offsets[index + 1]);
}

import { getScratchArray } from './scratchArrays.js';

/** A set of integers below `capacity`, on the scratch arrays called `name`. */
export class IndexSet {
  constructor(name, capacity) {
    this.members = getScratchArray(`${name}.members`, Int32Array, capacity);
    this.isMember = getScratchArray(`${name}.isMember`, Uint8Array, capacity, 0);
    this.size = 0;
  }

  add(index) {
    if (this.isMember[index]) return;
    this.isMember[index] = 1;
    this.members[this.size++] = index;
  }

  pop() {
    const index = this.members[--this.size];
    this.isMember[index] = 0;
    return index;
  }
}

import { NONE } from './constants.js';

const ROWS_PER_PAGE = 16_384;

/**
 * Collects rows of 32-bit integers by group, in any input order, outside the JavaScript heap.
 * Each stored row starts with the index of the previous row of its group.
 */
export class RowGroups {
  #pages = [];
  #rowCount = 0;
  #lastRows;
  #stride;

  constructor(groupCount, fieldCount) {
    this.#lastRows = new Int32Array(groupCount).fill(NONE);
    this.#stride = fieldCount + 1;
  }

  addRow(groupIndex, values) {
    const offset = (this.#rowCount % ROWS_PER_PAGE) * this.#stride;
    if (offset === 0) this.#pages.push(new Int32Array(ROWS_PER_PAGE * this.#stride));
    const page = this.#pages[this.#pages.length - 1];
    page[offset] = this.#lastRows[groupIndex];
    for (let index = 0; index < values.length; index++) page[offset + 1 + index] = values[index];
    this.#lastRows[groupIndex] = this.#rowCount++;
  }

  /** Returns `decodeRow(values, offset)` for each row of a group, in input order. */
  mapRows(groupIndex, decodeRow) {
    const rows = [];
    let rowIndex = this.#lastRows[groupIndex];
    while (rowIndex !== NONE) {
      const page = this.#pages[Math.floor(rowIndex / ROWS_PER_PAGE)];
      const offset = (rowIndex % ROWS_PER_PAGE) * this.#stride;
      rows.push(decodeRow(page, offset + 1));
      rowIndex = page[offset];
    }
    return rows.reverse();
  }
}

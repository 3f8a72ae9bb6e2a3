import { FeedError } from './FeedError.js';
import { readRecords } from './readRecords.js';

/** The current record of a table. One instance is reused, so callers must not retain it. */
class Row {
  fields = [];
  line = 0;

  constructor(file, header, report) {
    this.file = file;
    this.report = report;
    this.columnCount = header.length;
    this.columnIndices = Object.fromEntries(
      header.map((name, index) => [name.trim().toLowerCase(), index]),
    );
  }

  /** Returns the trimmed value, or '' if the table or this record lacks the column. */
  get(column) {
    const index = this.columnIndices[column];
    return index === undefined || index >= this.fields.length ? '' : this.fields[index].trim();
  }

  /** Returns a value that travellers read, on one line and with composed accents. */
  getText(column) {
    const value = this.get(column);
    return (
      value &&
      value
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
    );
  }

  skip(reason) {
    this.report.countSkip(this.file, this.line, reason);
  }

  countRepair(reason) {
    this.report.countRepair(this.file, this.line, reason);
  }
}

function hasValueFrom(fields, startIndex) {
  for (let index = startIndex; index < fields.length; index++) {
    if (fields[index].trim() !== '') return true;
  }
  return false;
}

function assertHeader(row, requiredColumns, line) {
  const columns = Object.keys(row.columnIndices);
  if (columns.some((column) => column.includes('\r'))) {
    throw new FeedError(row.file, line, 'lines must end with LF or CRLF, not CR');
  }
  const missing = requiredColumns.filter((column) => !columns.includes(column));
  if (missing.length > 0) {
    throw new FeedError(row.file, line, `the comma-separated header lacks ${missing.join(', ')}`);
  }
}

/**
 * Calls `onRow(row)` for each data row of `file` and returns their number.
 * `columns` are the required ones. An absent or empty table is refused unless `isOptional`.
 */
export async function readTable({ source, report }, { file, columns, isOptional }, onRow) {
  if (!source.hasTable(file)) {
    if (isOptional) return 0;
    throw new FeedError(file, null, 'required file is missing');
  }
  let row = null;
  let rowCount = 0;
  await readRecords(source, file, (fields, line) => {
    if (!hasValueFrom(fields, 0)) return;
    if (row === null) {
      row = new Row(file, fields, report);
      assertHeader(row, columns, line);
      return;
    }
    rowCount += 1;
    row.fields = fields;
    row.line = line;
    if (hasValueFrom(fields, row.columnCount)) row.skip('more fields than the header has columns');
    else onRow(row);
  });
  if (rowCount === 0 && !isOptional) throw new FeedError(file, null, 'file has no data rows');
  if (row === null) report.countRepair(file, 1, 'file is empty, ignored');
  return rowCount;
}

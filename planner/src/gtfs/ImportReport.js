import { FeedError } from './FeedError.js';

const MAX_SKIPPED_RATIO = 0.05;
const ALWAYS_TOLERATED_ROW_COUNT = 10;

/** A small table may lose a few rows whatever the ratio, but never most of them. */
export function exceedsTolerance(badRowCount, rowCount, maxRatio) {
  const limit = Math.max(ALWAYS_TOLERATED_ROW_COUNT, rowCount * maxRatio);
  return badRowCount > Math.min(limit, rowCount / 2);
}

function countEntry(entries, file, line, reason) {
  const entry = entries.find((other) => other.reason === reason && other.file === file);
  if (entry) entry.count += 1;
  else entries.push({ file, reason, count: 1, firstLine: line });
}

/** Counts the rows that an import skipped or repaired, by file and reason. */
export class ImportReport {
  skippedRows = [];
  repairs = [];

  countSkip(file, line, reason) {
    countEntry(this.skippedRows, file, line, reason);
  }

  countRepair(file, line, reason) {
    countEntry(this.repairs, file, line, reason);
  }

  /** Throws a FeedError with the most frequent reason if `file` lost too many of its rows. */
  assertFewSkips(file, rowCount) {
    const entries = this.skippedRows.filter((entry) => entry.file === file);
    const skippedCount = entries.reduce((sum, entry) => sum + entry.count, 0);
    if (!exceedsTolerance(skippedCount, rowCount, MAX_SKIPPED_RATIO)) return;
    const [{ firstLine, reason }] = entries.sort((first, second) => second.count - first.count);
    const totals = `${skippedCount} of ${rowCount} rows are unusable`;
    throw new FeedError(file, firstLine, `${reason} (${totals})`);
  }
}

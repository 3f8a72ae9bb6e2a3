import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { FeedError } from './FeedError.js';

// Without a limit, one unclosed quote would buffer the remainder of the table.
const MAX_RECORD_LENGTH = 1_000_000;
const QUOTE_PROBLEM = 'a quoted field is not closed properly';

/** Streams a CSV table and calls `onRecord(fields, line)`. A CRLF leaves `\r` on the last field. */
export function readRecords(source, file, onRecord) {
  let line = 0;
  let decodedLength = 0;

  async function* decodeText() {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    try {
      for await (const bytes of source.readBytes(file)) {
        const text = decoder.decode(bytes, { stream: true });
        decodedLength += text.length;
        yield text;
      }
    } catch (error) {
      throw error instanceof FeedError ? error : new FeedError(file, null, error.message);
    }
  }

  function handleChunk({ data: records, errors, meta }) {
    // An error past the last record belongs to a record that the next chunk completes.
    const quoteError = errors.find((error) => error.row < records.length);
    if (quoteError) throw new FeedError(file, line + quoteError.row + 1, QUOTE_PROBLEM);
    for (const fields of records) onRecord(fields, ++line);
    if (records.length === 0 && decodedLength - meta.cursor > MAX_RECORD_LENGTH) {
      throw new FeedError(file, line + 1, QUOTE_PROBLEM);
    }
  }

  const text = Readable.from(decodeText(), { highWaterMark: 1 });
  return new Promise((resolve, reject) => {
    const options = { delimiter: ',', newline: '\n' };
    Papa.parse(text, { ...options, chunk: handleChunk, complete: resolve, error: reject });
  }).finally(() => text.destroy());
}

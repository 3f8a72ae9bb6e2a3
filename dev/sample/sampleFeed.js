import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import Papa from 'papaparse';
import yazl from 'yazl';
import { createGtfsTables } from './gtfsTables.js';

/** Writes the sample network to `zipPath` as a GTFS feed around `today` (`yyyy-MM-dd`). */
export async function writeSampleFeed(zipPath, today) {
  const zipFile = new yazl.ZipFile();
  for (const [fileName, rows] of Object.entries(createGtfsTables(today))) {
    zipFile.addBuffer(Buffer.from(Papa.unparse(rows)), fileName, { compressionLevel: 1 });
  }
  zipFile.end();
  await pipeline(zipFile.outputStream, createWriteStream(zipPath));
}

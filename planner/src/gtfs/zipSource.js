import path from 'node:path';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { FeedError } from './FeedError.js';

const openZip = promisify(yauzl.open);

function listEntries(zip) {
  return new Promise((resolve, reject) => {
    const entries = [];
    zip.on('entry', (entry) => {
      entries.push(entry);
      zip.readEntry();
    });
    zip.on('end', () => resolve(entries));
    zip.on('error', reject);
    zip.readEntry();
  });
}

/** Maps table names to the entries beside the outermost stops.txt, so a wrapping directory is fine. */
function findTables(entries) {
  const [directory = '.'] = entries
    .filter((entry) => path.posix.basename(entry.fileName) === 'stops.txt')
    .map((entry) => path.posix.dirname(entry.fileName))
    .sort((first, second) => first.length - second.length);
  return new Map(
    entries
      .filter((entry) => path.posix.dirname(entry.fileName) === directory)
      .map((entry) => [path.posix.basename(entry.fileName), entry]),
  );
}

async function openTables(zipPath) {
  let zip;
  try {
    zip = await openZip(zipPath, { autoClose: false, lazyEntries: true });
    return { zip, tables: findTables(await listEntries(zip)) };
  } catch (error) {
    zip?.close();
    throw new FeedError(path.basename(zipPath), null, `not a readable zip file (${error.message})`);
  }
}

/** Opens a zip as a source of tables. `onProgress` gets `{ file, bytesRead, totalBytes }`. */
export async function openZipSource(zipPath, onProgress) {
  const { zip, tables } = await openTables(zipPath);
  const openEntry = promisify(zip.openReadStream.bind(zip));
  const totalBytes = [...tables.values()].reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  let bytesRead = 0;

  async function* readBytes(file) {
    const entry = tables.get(file);
    let checksum = 0;
    for await (const chunk of await openEntry(entry)) {
      checksum = crc32(chunk, checksum);
      bytesRead += chunk.length;
      onProgress?.({ file, bytesRead, totalBytes });
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new FeedError(file, null, 'CRC-32 mismatch, corrupt zip');
  }

  return { hasTable: (file) => tables.has(file), readBytes, close: () => zip.close() };
}

import { createHash } from 'node:crypto';
import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { OperatorError } from '../OperatorError.js';
import { fetchIfChanged } from './conditionalFetch.js';

const DOWNLOAD_LIMITS = { timeoutMs: 30 * 60_000, maxBytes: 2 * 1024 ** 3 };

async function openFile(zipPath, previousVersion) {
  const { size, mtimeMs } = await stat(zipPath);
  const version = { etag: `${size}-${mtimeMs}` };
  return version.etag === previousVersion?.etag ? null : { zipPath, version, close() {} };
}

async function* reportProgress({ chunks, totalBytes }, onProgress) {
  let bytesRead = 0;
  for await (const chunk of chunks) {
    bytesRead += chunk.length;
    onProgress?.({ file: 'download', bytesRead, totalBytes: Math.max(totalBytes, bytesRead) });
    yield chunk;
  }
}

async function openUrl(url, previousVersion, onProgress) {
  const download = await fetchIfChanged(url, { version: previousVersion, ...DOWNLOAD_LIMITS });
  if (download === null) return null;
  const directory = await mkdtemp(path.join(tmpdir(), 'perron-timetable-'));
  const close = () => rm(directory, { recursive: true });
  const zipPath = path.join(directory, 'download.zip');
  try {
    await writeFile(zipPath, reportProgress(download, onProgress));
  } catch (error) {
    await close();
    throw error;
  }
  return { zipPath, version: download.version, close };
}

/** Returns a source for the GTFS zip at `location`, which is a file path or an HTTP(S) URL. */
export function createZipSource(location) {
  const openLocation = /^https?:\/\//i.test(location) ? openUrl : openFile;
  const locationHash = createHash('sha256').update(location).digest('base64url');
  return {
    /** Returns `{ zipPath, version, close }`, or null if the zip still has `previousVersion`. */
    async openZip(previousVersion, onProgress) {
      const knownVersion = previousVersion?.locationHash === locationHash ? previousVersion : null;
      try {
        const zip = await openLocation(location, knownVersion, onProgress);
        return zip && { ...zip, version: { ...zip.version, locationHash } };
      } catch (error) {
        const reason = error.cause?.message ?? error.message;
        throw new OperatorError(`Cannot read the timetable: ${reason}`, { cause: error });
      }
    },
  };
}

export function createTimetableSource({ settings }) {
  return settings.timetableSource ? createZipSource(settings.timetableSource) : null;
}

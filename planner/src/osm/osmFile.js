import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { inflateSync } from 'node:zlib';
import { OSMTransform, parse } from 'osm-pbf-parser-node';

const CHUNK_BYTES = 256 * 1024;
const SIGNATURE_BYTES = 32;
// The limit that the PBF format sets.
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

export class OsmFileError extends Error {
  name = 'OsmFileError';
}

async function readFileSize(path) {
  const signature = await text(createReadStream(path, { end: SIGNATURE_BYTES })).catch((cause) => {
    throw new OsmFileError(`Cannot read ${path} (${cause.code})`, { cause });
  });
  if (!signature.includes('OSMHeader')) {
    throw new OsmFileError(`${path} is not an OpenStreetMap PBF file (.osm.pbf)`);
  }
  return (await stat(path)).size;
}

/**
 * Opens a PBF file for several passes, each of which holds one block in memory. A pass skips the
 * blocks in which an earlier pass saw none of its element types.
 */
export async function openOsmFile(path) {
  const totalBytes = await readFileSize(path);
  const typesByBlock = [];

  /** Calls `visitors[element.type](element)`, and `onProgress(fraction)` after each block. */
  async function visitElements(visitors, { withTags, onProgress }) {
    const types = Object.keys(visitors);
    let readBytes = 0;

    async function visitBlocks(blocks) {
      let blockIndex = 0;
      for await (const block of blocks) {
        if (!Buffer.isBuffer(block)) continue;
        const knownTypes = typesByBlock[blockIndex];
        if (!knownTypes || types.some((type) => knownTypes.has(type))) {
          const elements = parse(
            inflateSync(block, { maxOutputLength: MAX_BLOCK_BYTES }),
            withTags,
          );
          typesByBlock[blockIndex] ??= new Set(elements.map((element) => element.type));
          for (const element of elements) visitors[element.type]?.(element);
        }
        blockIndex++;
        readBytes += block.length;
        onProgress(readBytes / totalBytes);
      }
    }

    // As an iterable source, the pipeline also catches what the parser throws synchronously.
    const chunks = createReadStream(path, { highWaterMark: CHUNK_BYTES })[Symbol.asyncIterator]();
    await pipeline(chunks, new OSMTransform({ writeRaw: true }), visitBlocks).catch((cause) => {
      throw new OsmFileError(`${path} is damaged or incomplete: ${cause.message}`, { cause });
    });
  }

  return { visitElements };
}

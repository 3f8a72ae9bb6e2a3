import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { OperatorError } from '../OperatorError.js';

export async function readJsonFile(filePath) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath)));
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath} as JSON: ${error.message}`);
  }
}

/** Parses the `content` of `filePath` with `schema`, and names the path of each invalid value. */
export function parseFileContent(filePath, content, schema) {
  const result = schema.safeParse(content);
  if (result.success) return result.data;
  throw new OperatorError(`${filePath} is invalid:\n${z.prettifyError(result.error)}`);
}

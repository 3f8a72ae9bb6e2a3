import { readFileSync } from 'node:fs';

/** Reads and parses the catalogue of language `tag`. Node only; the app bundles its catalogues. */
export function readCatalogue(tag) {
  return JSON.parse(readFileSync(new URL(`../${tag}.json`, import.meta.url), 'utf8'));
}

/** Converts a nested `catalogue` to a Map from dotted key to text. */
export function flattenCatalogue(catalogue, prefix = '') {
  return new Map(
    Object.entries(catalogue).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : [...flattenCatalogue(value, `${prefix}${key}.`)],
    ),
  );
}

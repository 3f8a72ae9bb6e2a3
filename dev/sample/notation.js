const STOP_PATTERN = /^(\S+)\s+([\d.]+)\s+([\d.]+)\s+(.+?)( \[inaccessible\])?$/;

/** Parses rows of `code lat lon name`, each optionally followed by `[inaccessible]`. */
export function parseStops(table) {
  return table
    .trim()
    .split('\n')
    .map((row) => {
      const match = STOP_PATTERN.exec(row.trim());
      if (!match) throw new Error(`Stop row "${row.trim()}" is not "code lat lon name".`);
      const [, code, lat, lon, name, inaccessibleTag] = match;
      return { code, name, lat: Number(lat), lon: Number(lon), isAccessible: !inaccessibleTag };
    });
}

function getStop(stopsByCode, code) {
  if (!stopsByCode.has(code)) throw new Error(`Unknown stop code "${code}".`);
  return stopsByCode.get(code);
}

/**
 * Parses a line's `calls`, such as `asd:4b/8a 8 asa ~bkl 19 ut:18`. Returns the calls, each with
 * its minutes since the first stop, and the shape, which includes the `~` stops that are passed.
 */
export function parseCalls(notation, stopsByCode) {
  const calls = [];
  const shape = [];
  let elapsedMinutes = 0;
  for (const token of notation.trim().split(/\s+/)) {
    if (/^\d+$/.test(token)) {
      elapsedMinutes += Number(token);
    } else if (token.startsWith('~')) {
      shape.push(getStop(stopsByCode, token.slice(1)));
    } else {
      const [code, outboundPlatform, returnPlatform = outboundPlatform] = token.split(/[:/]/);
      const stop = getStop(stopsByCode, code);
      calls.push({ stop, elapsedMinutes, platforms: [outboundPlatform, returnPlatform] });
      shape.push(stop);
    }
  }
  return { calls, shape };
}

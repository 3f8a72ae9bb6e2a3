// A single point is shown with about 250 m around it.
const MIN_LAT_SPAN = 0.0045;
const MIN_LON_SPAN = 0.0073;
// Leaves room for the pins and labels at the edges. A pin extends upwards from its point.
const EDGE_MARGINS = { top: 44, bottom: 22, left: 40, right: 40 };

function getRange(values, minSpan) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const extension = Math.max(0, minSpan - (maximum - minimum)) / 2;
  return [minimum - extension, maximum + extension];
}

export function getBounds(points) {
  const [south, north] = getRange(
    points.map((point) => point.lat),
    MIN_LAT_SPAN,
  );
  const [west, east] = getRange(
    points.map((point) => point.lon),
    MIN_LON_SPAN,
  );
  return { south, north, west, east };
}

/** Returns the insets inside which `pointCount` points are fitted. One point is centred exactly. */
export function getFitInsets(pointCount, { top = 0, bottom = 0 } = {}) {
  const topMargin = pointCount > 1 ? EDGE_MARGINS.top : EDGE_MARGINS.bottom;
  return { ...EDGE_MARGINS, top: top + topMargin, bottom: bottom + EDGE_MARGINS.bottom };
}

/** Returns an equirectangular projection that fits `bounds` inside `size` minus `insets`. */
export function createProjection(bounds, size, insets) {
  const centerLat = (bounds.south + bounds.north) / 2;
  const centerLon = (bounds.west + bounds.east) / 2;
  const lonFactor = Math.cos((centerLat * Math.PI) / 180);
  const width = Math.max(1, size.width - insets.left - insets.right);
  const height = Math.max(1, size.height - insets.top - insets.bottom);
  const scale = Math.min(
    width / ((bounds.east - bounds.west) * lonFactor),
    height / (bounds.north - bounds.south),
  );
  const centerX = insets.left + width / 2;
  const centerY = insets.top + height / 2;
  return {
    project: ({ lat, lon }) => ({
      x: centerX + (lon - centerLon) * lonFactor * scale,
      y: centerY - (lat - centerLat) * scale,
    }),
    unproject: ({ x, y }) => ({
      lat: centerLat - (y - centerY) / scale,
      lon: centerLon + (x - centerX) / (lonFactor * scale),
    }),
  };
}

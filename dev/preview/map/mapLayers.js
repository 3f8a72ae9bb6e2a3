import { circle, layerGroup, polygon, polyline } from 'leaflet';

export const ROUTE_PANE = 'route';

// At 52° north.
const METERS_PER_PIXEL_AT_ZOOM_0 = 96_400;
const MIN_ROAD_ZOOM = 9.5;
const MIN_STREET_ZOOM = 11;
const TOWN_RADIUS_METERS = { major: 2600, minor: 1000 };

function createAreas(rings, fillColor, options) {
  return polygon(
    rings.map((ring) => [ring]),
    {
      fillColor,
      fillOpacity: 1,
      fillRule: 'nonzero',
      stroke: false,
      interactive: false,
      ...options,
    },
  );
}

function createLines(lines, color, weight, options) {
  return polyline(lines, { color, weight, interactive: false, ...options });
}

/** The sample has no land use, so the surroundings of its stops stand in for built-up areas. */
function createTownArea(stop, fillColor) {
  const radius = stop.major ? TOWN_RADIUS_METERS.major : TOWN_RADIUS_METERS.minor;
  return circle(stop, { radius, fillColor, fillOpacity: 1, stroke: false, interactive: false });
}

/** Returns everything below the route, bottom layer first, with line widths that suit `zoom`. */
export function createBaseLayers(mapData, palette, zoom) {
  const metersPerPixel = METERS_PER_PIXEL_AT_ZOOM_0 / 2 ** zoom;
  const getWeight = (widthMeters, minPixels) => Math.max(minPixels, widthMeters / metersPerPixel);
  const streets = zoom >= MIN_STREET_ZOOM ? mapData.streets : [];
  const roads = zoom >= MIN_ROAD_ZOOM ? mapData.roads : [];
  const metroAndFerryLines = zoom >= MIN_ROAD_ZOOM ? mapData.metroAndFerryLines : [];

  return layerGroup([
    createAreas(mapData.land, palette.mapLand, {
      stroke: true,
      color: palette.mapNetwork,
      weight: 0.8,
      dashArray: '3 3',
    }),
    ...mapData.stops.map((stop) => createTownArea(stop, palette.mapTown)),
    createAreas(mapData.greenAreas, palette.mapGreen),
    ...mapData.lakes.map((ring) => createAreas([ring], palette.mapWater)),
    ...mapData.rivers.map(({ points, widthMeters }) =>
      createLines(points, palette.mapWater, getWeight(widthMeters, Math.min(2, widthMeters / 80))),
    ),
    createLines(streets, palette.mapStreet, getWeight(15, 1.5)),
    createLines(roads, palette.mapStreet, getWeight(18, 2)),
    createLines(metroAndFerryLines, palette.mapNetwork, 1.2, { dashArray: '4 4' }),
    createLines(mapData.railways, palette.mapNetwork, 1.3),
  ]);
}

export function createRouteLayers(lines, palette) {
  const casings = lines.filter((line) => !line.dashed).map((line) => line.points);
  return layerGroup([
    createLines(casings, palette.surface, 8, { pane: ROUTE_PANE }),
    ...lines.map(({ points, color, dashed }) =>
      createLines(points, color, 4.5, { pane: ROUTE_PANE, dashArray: dashed ? '0 8' : null }),
    ),
  ]);
}

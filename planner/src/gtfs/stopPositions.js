import { getDistanceMeters } from '@perron/rules/geometry';
import { appendToGroup } from './columns.js';
import { FeedError } from './FeedError.js';
import { exceedsTolerance } from './ImportReport.js';

const FILE = 'stops.txt';
const NULL_ISLAND_DEGREES = 1;
const MAX_UNPOSITIONED_RATIO = 0.01;
const MAX_STATION_OFFSET_METERS = 2000;

function hasPosition({ lat, lon }) {
  return Math.max(Math.abs(lat), Math.abs(lon)) >= NULL_ISLAND_DEGREES;
}

function getCentre(points) {
  return {
    lat: points.reduce((sum, point) => sum + point.lat, 0) / points.length,
    lon: points.reduce((sum, point) => sum + point.lon, 0) / points.length,
  };
}

function assertMostHavePositions(platforms) {
  const unpositioned = platforms.filter((platform) => !hasPosition(platform));
  if (!exceedsTolerance(unpositioned.length, platforms.length, MAX_UNPOSITIONED_RATIO)) return;
  const share = `${unpositioned.length} of ${platforms.length} boarding stops`;
  const reason = `${share} lie near 0,0 or have no valid stop_lat and stop_lon`;
  throw new FeedError(FILE, unpositioned[0].line, reason);
}

function repairStation(station, platforms, report) {
  const positioned = platforms.filter(hasPosition);
  const isNearPlatform = positioned.some(
    (platform) => getDistanceMeters(station, platform) <= MAX_STATION_OFFSET_METERS,
  );
  if (positioned.length > 0 && !isNearPlatform) {
    Object.assign(station, getCentre(positioned));
    report.countRepair(FILE, station.line, 'station moved to the centre of its platforms');
  }
  if (!hasPosition(station)) return;
  for (const platform of platforms.filter((candidate) => !hasPosition(candidate))) {
    Object.assign(platform, { lat: station.lat, lon: station.lon });
    report.countRepair(FILE, platform.line, 'platform moved to its station');
  }
}

/** Repairs positions within each station, and returns the stops that then have one. */
export function repairStopPositions(stops, report) {
  const platforms = stops.filter((stop) => !stop.isStation);
  assertMostHavePositions(platforms);

  const platformsByParentId = new Map();
  for (const platform of platforms) appendToGroup(platformsByParentId, platform.parentId, platform);
  for (const station of stops.filter((stop) => stop.isStation)) {
    repairStation(station, platformsByParentId.get(station.id) ?? [], report);
  }

  for (const stop of stops.filter((candidate) => !hasPosition(candidate))) {
    report.countSkip(FILE, stop.line, 'position is invalid or near 0,0');
  }
  return stops.filter(hasPosition);
}

import { EMPTY_ACCESSIBILITY_TABLE } from '../accessibility/accessibilityTable.js';
import { resolveAccessibility } from '../accessibility/resolveAccessibility.js';
import { createWalkRouter } from '../streets/walkRouter.js';
import { buildFootpaths } from './footpaths.js';
import { buildStopIndexData } from './stopSearch.js';
import { buildTransferRules } from './transferRules.js';

/** Adds to `feed` what the search needs on every day. The result can be encoded as a snapshot. */
export function buildTimetable(feed, { accessibilityTable, walkRouter } = {}) {
  const timetable = {
    feed,
    accessibility: resolveAccessibility(feed, accessibilityTable ?? EMPTY_ACCESSIBILITY_TABLE),
    stopIndexData: buildStopIndexData(feed),
    transferRules: buildTransferRules(feed),
  };
  return { ...timetable, footpaths: buildFootpaths(timetable, walkRouter ?? createWalkRouter()) };
}

import { CALL_RULE } from '../gtfs/constants.js';
import { listAlertNotices } from './alertNotices.js';
import { hasPlatformChange, isCallAccessible } from './rideAccess.js';
import { getBoardingCall } from './runs.js';

const ASSISTANCE_NOTICE_SECONDS = 3600;
const COMFORTABLE_SPARE_MINUTES = 2;

function findAssistanceNotice({ accessibility }, ride, doorCalls, now) {
  const needsAssistance =
    accessibility.assistedRoutes[ride.run.routeIndex] === 1 ||
    doorCalls.some((call) => accessibility.assistedStops[call.stopIndex] === 1);
  if (!needsAssistance) return null;
  const canStillBook = getBoardingCall(ride).departure - now >= ASSISTANCE_NOTICE_SECONDS;
  const type = canStillBook ? 'assistance_required' : 'assistance_booked_only';
  return { type, phone: accessibility.assistancePhone };
}

function isTightChange(change) {
  if (change === null || change.isTimed) return false;
  return change.spareMinutes >= 0 && change.spareMinutes < COMFORTABLE_SPARE_MINUTES;
}

/** Returns the notices of one ride, the most urgent first. */
export function listNotices(network, { ride, doors, change, fare, wheelchair, now }) {
  const { timetable } = network;
  const { boarding, alighting } = doors;
  const doorCalls = [boarding, alighting].filter(Boolean);
  const hasLostAccess = (call) => hasPlatformChange(call) && !isCallAccessible(timetable, call);
  const needsBooking = [boarding?.pickupType, alighting?.dropOffType].includes(
    CALL_RULE.phoneAgency,
  );
  return [
    boarding?.skipped && { type: 'boarding_skipped' },
    alighting?.skipped && { type: 'alighting_skipped' },
    wheelchair && doorCalls.some(hasLostAccess) && { type: 'inaccessible_platform' },
    wheelchair && findAssistanceNotice(timetable, ride, doorCalls, now),
    needsBooking && { type: 'booking_required' },
    isTightChange(change) && { type: 'tight_change' },
    timetable.feed.routes[ride.run.routeIndex].isReplacementBus && { type: 'replacement_bus' },
    fare.supplementCents > 0 && { type: 'supplement', cents: fare.supplementCents },
    ...listAlertNotices(network, ride, doorCalls),
  ].filter(Boolean);
}

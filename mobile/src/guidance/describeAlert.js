import { getLegMinutes, isRide } from '@perron/rules/journeys';
import { getPlatformKeys } from '../components/journey/platformTexts';
import { i18n } from '../i18n/i18n';
import { getFormatters } from '../i18n/useFormatters';

export function describeLine({ mode, line }) {
  return i18n.t(`lines.${mode}`, { line });
}

function appendPlatform(text, { mode, platform }) {
  return platform ? `${text} · ${i18n.t(getPlatformKeys(mode).number, { platform })}` : text;
}

function describeDeparture(leg) {
  const time = getFormatters().formatTime(leg.departAt);
  const text = i18n.t('guidance.departure', {
    line: describeLine(leg),
    direction: leg.direction,
    time,
  });
  return appendPlatform(text, leg);
}

export function describeArrival(leg) {
  const time = getFormatters().formatTime(leg.arriveAt);
  return i18n.t('guidance.arrival', { stop: leg.toStop.label, time });
}

function formatWalkDuration(walkLeg) {
  return getFormatters().formatDuration(Math.max(1, getLegMinutes(walkLeg)));
}

/** Names the platform of the optional `nextLeg` within a station, else the end of `walkLeg`. */
export function describeWalk(walkLeg, nextLeg) {
  const duration = formatWalkDuration(walkLeg);
  const place = walkLeg.toStop.label;
  return nextLeg?.platform && place === walkLeg.fromStop.label
    ? i18n.t(getPlatformKeys(nextLeg.mode).walkTo, { duration, platform: nextLeg.platform })
    : i18n.t('guidance.walkToPlace', { duration, place });
}

/** Returns, for example, "Then walk 4 min to Bus 28", or null if no walk follows `leg`. */
export function describeWalkAfter(leg, journey) {
  const [walkLeg, nextLeg] = journey.legs.slice(journey.legs.indexOf(leg) + 1);
  if (!walkLeg || isRide(walkLeg)) return null;
  return i18n.t('guidance.thenWalk', {
    duration: formatWalkDuration(walkLeg),
    place: nextLeg ? describeLine(nextLeg) : walkLeg.toStop.label,
  });
}

/** `sentence` is `leavesFrom` or `arrivesAt`. */
function describePlatformChange(leg, sentence, platform) {
  const keys = getPlatformKeys(leg.mode);
  return {
    title: i18n.t(keys.change),
    body: i18n.t(keys[sentence], { line: describeLine(leg), platform }),
  };
}

const ALERT_DESCRIBERS = {
  leave: ({ ride }) => ({
    title: i18n.t('guidance.timeToLeave'),
    body: describeDeparture(ride.firstLeg),
  }),
  transfer: ({ ride: { walkBefore, firstLeg } }) => ({
    title: walkBefore ? describeWalk(walkBefore, firstLeg) : i18n.t('journey.samePlatform'),
    body: describeDeparture(firstLeg),
  }),
  getOff: ({ ride }) => ({
    title: i18n.t('guidance.getOffNext'),
    body: describeArrival(ride.lastLeg),
  }),
  departurePlatform: ({ ride, platform }) =>
    describePlatformChange(ride.firstLeg, 'leavesFrom', platform),
  arrivalPlatform: ({ ride, platform }) =>
    describePlatformChange(ride.lastLeg, 'arrivesAt', platform),
  connectionAtRisk: ({ ride }) => ({
    title: i18n.t('guidance.connectionAtRisk'),
    body: describeDeparture(ride.firstLeg),
  }),
  disruption: ({ ride }) => ({
    title: `${describeLine(ride.firstLeg)} · ${i18n.t(`journeyStatus.${ride.disruption}`)}`,
    body: i18n.t('errors.journey_disrupted'),
  }),
};

/** Returns the `{ title, body }` of `alert` in the current language. */
export function describeAlert(alert) {
  return ALERT_DESCRIBERS[alert.type](alert);
}

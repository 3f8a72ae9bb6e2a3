import { getLegMinutes } from '@perron/rules/journeys';
import { i18n } from '../i18n/i18n';
import { getFormatters } from '../i18n/useFormatters';

export function describeLine({ mode, line }) {
  return i18n.t(`lines.${mode}`, { line });
}

function appendPlatform(text, platform) {
  return platform ? `${text} · ${i18n.t('journey.platformNumber', { platform })}` : text;
}

function describeDeparture(leg) {
  const time = getFormatters().formatTime(leg.departAt);
  const text = i18n.t('guidance.departure', {
    line: describeLine(leg),
    direction: leg.direction,
    time,
  });
  return appendPlatform(text, leg.platform);
}

export function describeArrival(leg) {
  const time = getFormatters().formatTime(leg.arriveAt);
  return i18n.t('guidance.arrival', { stop: leg.toStop.label, time });
}

/** Names the platform within a station, and otherwise the place that `walkLeg` leads to. */
export function describeWalk(walkLeg, platform) {
  const duration = getFormatters().formatDuration(Math.max(1, getLegMinutes(walkLeg)));
  const place = walkLeg.toStop.label;
  return platform && place === walkLeg.fromStop.label
    ? i18n.t('guidance.walkToPlatform', { duration, platform })
    : i18n.t('guidance.walkToPlace', { duration, place });
}

const ALERT_DESCRIBERS = {
  leave: ({ ride }) => ({
    title: i18n.t('guidance.timeToLeave'),
    body: describeDeparture(ride.firstLeg),
  }),
  transfer: ({ ride: { walkBefore, firstLeg } }) => ({
    title: walkBefore
      ? describeWalk(walkBefore, firstLeg.platform)
      : i18n.t('journey.samePlatform'),
    body: describeDeparture(firstLeg),
  }),
  getOff: ({ ride }) => ({
    title: i18n.t('guidance.getOffNext'),
    body: describeArrival(ride.lastLeg),
  }),
  departurePlatform: ({ ride, platform }) => ({
    title: i18n.t('guidance.platformChange'),
    body: i18n.t('guidance.leavesFromPlatform', { line: describeLine(ride.firstLeg), platform }),
  }),
  arrivalPlatform: ({ ride, platform }) => ({
    title: i18n.t('guidance.platformChange'),
    body: i18n.t('guidance.arrivesAtPlatform', { line: describeLine(ride.lastLeg), platform }),
  }),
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

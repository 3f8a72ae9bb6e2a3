const URGENT_ALERT_TYPES = [
  'getOff',
  'disruption',
  'departurePlatform',
  'transfer',
  'leave',
  'connectionAtRisk',
];

/** Returns the one of `alerts` that the traveller must act on first, or undefined. */
export function findMostUrgentAlert(alerts) {
  return URGENT_ALERT_TYPES.flatMap((type) => alerts.filter((alert) => alert.type === type))[0];
}

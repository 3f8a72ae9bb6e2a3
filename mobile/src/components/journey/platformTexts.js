const TRAIN_KEYS = {
  name: 'journey.platform',
  number: 'journey.platformNumber',
  changed: 'journey.platformChanged',
  change: 'guidance.platformChange',
  leavesFrom: 'guidance.leavesFromPlatform',
  arrivesAt: 'guidance.arrivesAtPlatform',
  walkTo: 'guidance.walkToPlatform',
};
const OTHER_MODE_KEYS = {
  name: 'stopPlatform.name',
  number: 'stopPlatform.number',
  changed: 'stopPlatform.changed',
  change: 'stopPlatform.change',
  leavesFrom: 'stopPlatform.leavesFrom',
  arrivesAt: 'stopPlatform.arrivesAt',
  walkTo: 'stopPlatform.walkTo',
};

/** Many languages name a train's platform after its track (spoor, Gleis), and a bus's otherwise. */
export function getPlatformKeys(mode) {
  return mode === 'train' ? TRAIN_KEYS : OTHER_MODE_KEYS;
}

export function hasPlatformChanged({ platform, plannedPlatform }) {
  return Boolean(plannedPlatform) && plannedPlatform !== platform;
}

/** Returns "Platform 7", "Platform 7 instead of 5", or null without a `platform`. */
export function describePlatform({ mode, platform, plannedPlatform }, t) {
  if (!platform) return null;
  const keys = getPlatformKeys(mode);
  const values = { platform, plannedPlatform };
  return t(hasPlatformChanged(values) ? keys.changed : keys.number, values);
}

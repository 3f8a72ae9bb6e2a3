const ASSISTANCE_NOTICE_TYPES = ['assistance_required', 'assistance_booked_only'];

/** Returns the first notice that a train of a wheelchair `journey` needs a ramp, or undefined. */
export function findAssistanceNotice({ wheelchair, legs }) {
  if (!wheelchair) return undefined;
  return legs
    .flatMap((leg) => leg.notices)
    .find(({ type }) => ASSISTANCE_NOTICE_TYPES.includes(type));
}

export const NONE = -1;
export const SECONDS_PER_DAY = 86_400;
export const MICRODEGREES = 1_000_000;

/** Values of wheelchair_boarding and wheelchair_accessible. */
export const WHEELCHAIR = { unknown: 0, yes: 1, no: 2 };

/** Values of pickup_type and drop_off_type. */
export const CALL_RULE = { regular: 0, forbidden: 1, phoneAgency: 2, askDriver: 3 };

export const TRANSFER_TYPE = {
  recommended: 0,
  timed: 1,
  minimumTime: 2,
  forbidden: 3,
  inSeat: 4,
  noInSeat: 5,
};

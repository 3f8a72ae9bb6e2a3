export const SUPPORT_ERROR_STATUSES = {
  support_closed: 409,
};

export const ACCOUNT_ERROR_STATUSES = {
  code_incorrect: 400,
  code_expired: 400,
  companion_limit_reached: 409,
  account_not_settled: 409,
};

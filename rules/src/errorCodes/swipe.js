export const SWIPE_ERROR_STATUSES = {
  swipe_outside_area: 422,
  swipe_too_far: 422,
  swipe_stop_required: 422,
  swipe_payment_method_required: 409,
  swipe_debt_unpaid: 409,
  swipe_trip_running: 409,
  swipe_not_disputable: 409,
  swipe_not_disputed: 409,
  swipe_payment_pending: 409,
};

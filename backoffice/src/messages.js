/** The confirmation for the `done` query parameter, which a form sets when it redirects. */
export const CONFIRMATIONS = new Map([
  ['order_refunded', 'The order is refunded and its tickets are void.'],
  ['dispute_settled', 'The dispute is settled.'],
  ['refund_retried', 'The refund was sent again. It leaves this list once the provider pays it.'],
  ['refund_manual', 'The refund is no longer retried. Pay it to the traveller by other means.'],
  ['payment_reviewed', 'The payment is marked as checked.'],
  ['chat_resolved', 'The chat is marked as answered.'],
  ['holiday_added', 'The date now has weekend hours.'],
  ['holiday_removed', 'The date was removed.'],
]);

const ERROR_MESSAGES = {
  code_incorrect: 'That code is not right. Check the mail and try again.',
  code_expired: 'That code is no longer valid. Ask for a new one.',
  rate_limited: 'Too many attempts. Wait a moment and try again.',
  forbidden: 'This form has expired. Go back, reload the page and try again.',
  not_found: 'There is no such page or record.',
  invalid_request: 'The request was not valid.',
  already_refunded: 'This order has already been refunded.',
  refund_too_late:
    'Tickets can be refunded only before they become valid, and that time has passed.',
  not_refundable: 'Only a paid order can be refunded.',
  swipe_not_disputed: 'This trip is not disputed. Another agent may have just settled it.',
  swipe_payment_pending:
    'The charge for this trip is still being processed. Try again in a minute.',
};

export function getErrorMessage(code) {
  return ERROR_MESSAGES[code] ?? 'Something went wrong on our side. Try again in a moment.';
}

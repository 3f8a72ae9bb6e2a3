/** The pill of each order, ticket, swipe trip and refund status. */
export const STATUSES = {
  pending: { label: 'Pending', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'info' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  upcoming: { label: 'Upcoming', tone: 'warning' },
  active: { label: 'Active', tone: 'success' },
  expired: { label: 'Expired', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'info' },
  completed: { label: 'Completed', tone: 'success' },
  auto_closed: { label: 'Closed automatically', tone: 'warning' },
  disputed: { label: 'Disputed', tone: 'danger' },
};

export const VERDICTS = {
  valid: {
    label: 'Valid',
    tone: 'success',
    icon: 'checkmark-circle',
    advice: 'This code is good for travel now.',
  },
  not_yet_valid: {
    label: 'Not yet valid',
    tone: 'warning',
    icon: 'time',
    advice: 'The code is genuine, but its validity has not started.',
  },
  expired: {
    label: 'Expired',
    tone: 'danger',
    icon: 'time',
    advice: 'The code is genuine, but its validity has ended.',
  },
  refunded: {
    label: 'Refunded',
    tone: 'danger',
    icon: 'arrow-undo-circle',
    advice: 'The order was refunded, so this ticket is void.',
  },
  forged: {
    label: 'Forged',
    tone: 'danger',
    icon: 'close-circle',
    advice: 'Perron did not issue this code, or it was changed or cut short.',
  },
};

export const FARE_CLASSES = {
  adult: 'Adult',
  child4to11: 'Child (4–11)',
  senior65: 'Senior (65+)',
  under4: 'Under 4',
};

export const PAYMENT_METHODS = {
  card: 'Card',
  paypal: 'PayPal',
  sofort: 'Sofort',
  bancontact: 'Bancontact',
  ideal: 'iDEAL',
};

export const MODES = {
  train: 'Train',
  metro: 'Metro',
  tram: 'Tram',
  bus: 'Bus',
  ferry: 'Ferry',
  walk: 'Walk',
};

export const PAYMENT_EVENTS = {
  created: { label: 'Order created', tone: 'neutral' },
  payment_started: { label: 'Payment started', tone: 'neutral' },
  paid: { label: 'Payment confirmed', tone: 'success' },
  failed: { label: 'Payment failed', tone: 'danger' },
  cancelled: { label: 'Order cancelled', tone: 'neutral' },
  unexpected_payment: { label: 'Unexpected payment received', tone: 'warning' },
  tickets_extended: { label: 'Tickets extended for a delay', tone: 'neutral' },
  receipt_sent: { label: 'Receipt sent', tone: 'neutral' },
  refund_requested: { label: 'Refund requested', tone: 'info' },
  refund_refused: { label: 'Refund refused by the provider', tone: 'danger' },
  refund_completed: { label: 'Refund paid out', tone: 'success' },
  refund_manual: { label: 'Refund to be paid by hand', tone: 'warning' },
  provider_refund: { label: 'Refunded at the provider', tone: 'info' },
  chargeback: { label: 'Chargeback', tone: 'danger' },
  review_needed: { label: 'Needs an agent', tone: 'warning' },
  review_resolved: { label: 'Checked by an agent', tone: 'success' },
};

/** The details of payment events. Any other detail is the provider's own reference or message. */
export const EVENT_DETAILS = {
  traveller: 'By the traveller',
  agent: 'By an agent',
  automatic: 'Automatically',
  timeout: 'Not paid within 30 minutes',
  order_failed: 'The order had already failed',
  order_cancelled: 'The order was already cancelled',
  wrong_amount: 'The amount was wrong',
  tickets_expired: 'The tickets would already have expired',
  payment_declined: 'Declined',
  insufficient_funds: 'Insufficient funds',
  card_expired: 'The card has expired',
  authentication_failed: 'The bank could not verify the payer',
  payment_returned: 'The payment was returned',
};

export const AGENT_ACTIONS = {
  signed_in: 'Signed in',
  signed_out: 'Signed out',
  viewed: 'Viewed the record',
  order_refunded: 'Refunded',
  dispute_settled: 'Settled the fare at',
  refund_retried: 'Retried a refund of',
  refund_manual: 'Will pay by hand a refund of',
  payment_reviewed: 'Checked the payment',
  chat_replied: 'Replied in chat',
  chat_resolved: 'Marked a chat as answered',
  ticket_checked: 'Checked a ticket',
  holiday_added: 'Added a holiday',
  holiday_removed: 'Removed a holiday',
};

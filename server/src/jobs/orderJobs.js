import { sendDueReceipts } from '../services/orders/receipts.js';
import { reconcilePayments } from '../services/orders/reconciliation.js';
import { deleteRemovedMethods } from '../services/paymentMethods/methodRemoval.js';
import {
  deleteClosedMethodSetups,
  reconcileMethodSetups,
} from '../services/paymentMethods/methodSetups.js';
import { sendDueRefunds } from '../services/refunds/refundDelivery.js';
import { extendDelayedTickets } from '../services/tickets/ticketExtension.js';
import { EVERY_5_SECONDS, EVERY_MINUTE, HOURLY } from './schedules.js';

export const orderJobs = [
  { name: 'reconcile-payments', schedule: EVERY_5_SECONDS, run: reconcilePayments },
  { name: 'reconcile-method-setups', schedule: EVERY_5_SECONDS, run: reconcileMethodSetups },
  { name: 'send-refunds', schedule: EVERY_5_SECONDS, run: sendDueRefunds },
  { name: 'send-receipts', schedule: EVERY_MINUTE, run: sendDueReceipts },
  { name: 'extend-tickets', schedule: EVERY_MINUTE, run: extendDelayedTickets },
  { name: 'delete-removed-methods', schedule: EVERY_MINUTE, run: deleteRemovedMethods },
  { name: 'delete-closed-method-setups', schedule: HOURLY, run: deleteClosedMethodSetups },
];

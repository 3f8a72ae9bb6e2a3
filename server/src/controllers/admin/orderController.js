import { lookupSchema, refundFormSchema } from '@perron/rules/backOffice';
import { refundOrder } from '../../services/backOffice/paymentActions.js';
import { openOrder, searchRecords } from '../../services/backOffice/records.js';
import { parseId } from '../parseId.js';
import { sendPage } from './pages.js';

export async function showLookup(req, res) {
  const query = lookupSchema.parse(req.query).q;
  const { matches, swipeTripId, runningTrip } = await searchRecords(req.context, query);
  if (swipeTripId) res.redirect(`/admin/swipe-trips/${swipeTripId}`);
  else await sendPage(req, res, 'lookup', { query, matches, runningTrip });
}

export async function showOrder(req, res) {
  const record = await openOrder(req.context, req.agent, parseId(req.params.id));
  await sendPage(req, res, 'order', record);
}

export async function showRefundForm(req, res) {
  const record = await openOrder(req.context, req.agent, parseId(req.params.id));
  await sendPage(req, res, 'refund', record);
}

export async function submitRefund(req, res) {
  const orderId = parseId(req.params.id);
  const { reason } = refundFormSchema.parse(req.body);
  await refundOrder(req.context, req.agent, { orderId, reason });
  res.redirect(303, `/admin/orders/${orderId}?done=order_refunded`);
}

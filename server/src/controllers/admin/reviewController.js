import {
  closePaymentReview,
  retryRefund,
  stopRefundRetries,
} from '../../services/backOffice/paymentActions.js';
import { listReviewCases } from '../../services/orders/orderReviews.js';
import { isRefused } from '../../services/refunds/refundDelivery.js';
import { parseId } from '../parseId.js';
import { sendPage } from './pages.js';

export async function showReviews(req, res) {
  await sendPage(req, res, 'reviews', { ...(await listReviewCases(req.context)), isRefused });
}

export async function submitRefundRetry(req, res) {
  await retryRefund(req.context, req.agent, parseId(req.params.id));
  res.redirect(303, '/admin/reviews?done=refund_retried');
}

export async function submitManualRefund(req, res) {
  await stopRefundRetries(req.context, req.agent, parseId(req.params.id));
  res.redirect(303, '/admin/reviews?done=refund_manual');
}

export async function submitPaymentReview(req, res) {
  await closePaymentReview(req.context, req.agent, parseId(req.params.id));
  res.redirect(303, '/admin/reviews?done=payment_reviewed');
}

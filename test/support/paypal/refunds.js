import { createId, createLink, createRefusal, NOT_FOUND } from './resources.js';

export function sumCents(resources) {
  return resources.reduce((sum, { amount }) => sum + Math.round(Number(amount.value) * 100), 0);
}

export function createRefunds({ events, checkout }) {
  const refundsById = new Map();

  function buildRefund(payment, fields) {
    const [{ id: captureId, amount }] = payment.captures;
    const links = [createLink('up', `/v2/payments/captures/${captureId}`)];
    return { id: createId(), status: 'COMPLETED', amount, links, ...fields };
  }

  function addRefund(payment, fields) {
    const refund = buildRefund(payment, fields);
    payment.refunds.push(refund);
    refundsById.set(refund.id, refund);
    const isWhole = sumCents(payment.refunds) === sumCents(payment.captures);
    payment.captures[0].status = isWhole ? 'REFUNDED' : 'PARTIALLY_REFUNDED';
    events.record(payment.order.id, 'PAYMENT.CAPTURE.REFUNDED', refund);
    return refund;
  }

  return {
    refundCapture({ params, body }) {
      const payment = [...checkout.payments.values()].find(
        ({ captures }) => captures[0]?.id === params.capture_id,
      );
      if (!payment) return NOT_FOUND;
      if (sumCents([...payment.refunds, body]) > sumCents(payment.captures))
        return createRefusal('REFUND_AMOUNT_EXCEEDED');
      return { status: 201, body: addRefund(payment, body) };
    },

    getRefund({ params }) {
      const refund = refundsById.get(params.refund_id);
      return refund ? { status: 200, body: refund } : NOT_FOUND;
    },

    refundInDashboard(paymentId) {
      addRefund(checkout.payments.get(paymentId));
    },

    chargeBack(paymentId) {
      const reversal = buildRefund(checkout.payments.get(paymentId));
      const amount = { ...reversal.amount, value: `-${reversal.amount.value}` };
      events.record(paymentId, 'PAYMENT.CAPTURE.REVERSED', { ...reversal, amount });
    },
  };
}

import { CARD_DETAILS, createId, createLink, createRefusal, NOT_FOUND } from './resources.js';

/** The fake's Orders API. A payment holds the request, the order resource and its money movements. */
export function createCheckout({ events, vault }) {
  const payments = new Map();

  function capture(payment) {
    const { order, paymentMethod, source, captureOverrides } = payment;
    const { amount, custom_id } = order.purchase_units[0];
    const resource = {
      id: createId(),
      status: 'COMPLETED',
      amount,
      custom_id,
      ...captureOverrides,
    };
    order.status = 'COMPLETED';
    payment.captures.push(resource);
    if (source.attributes?.vault) {
      const { id, customer } = vault.storeToken(paymentMethod, source.attributes.customer);
      order.payment_source[paymentMethod].attributes = {
        vault: { id, customer, status: 'VAULTED' },
      };
    }
    const supplementary_data = { related_ids: { order_id: order.id } };
    events.record(order.id, `PAYMENT.CAPTURE.${resource.status}`, {
      ...resource,
      supplementary_data,
    });
  }

  function createOrder({ body: request }) {
    const [[paymentMethod, source]] = Object.entries(request.payment_source);
    if (source.vault_id && !vault.paymentTokens.has(source.vault_id))
      return createRefusal('TOKEN_ID_NOT_FOUND');

    const id = createId();
    const movements = { captures: [], refunds: [] };
    const order = {
      id,
      status: 'PAYER_ACTION_REQUIRED',
      payment_source: { [paymentMethod]: paymentMethod === 'card' ? { ...CARD_DETAILS } : {} },
      purchase_units: [{ ...request.purchase_units[0], payments: movements }],
      links: [createLink('payer-action', `/checkoutnow?token=${id}`)],
    };
    const orderId = request.purchase_units[0].custom_id;
    payments.set(id, { orderId, request, order, paymentMethod, source, ...movements });
    if (source.vault_id) capture(payments.get(id));
    return { status: 201, body: order };
  }

  function getOrder({ params }) {
    return payments.has(params.id)
      ? { status: 200, body: payments.get(params.id).order }
      : NOT_FOUND;
  }

  function captureOrder({ params }) {
    const payment = payments.get(params.id);
    if (payment.order.status === 'COMPLETED') return createRefusal('ORDER_ALREADY_CAPTURED');
    if (payment.order.status !== 'APPROVED') return createRefusal('ORDER_NOT_APPROVED');
    if (payment.captureIssue) return createRefusal(payment.captureIssue);
    capture(payment);
    return { status: 201, body: payment.order };
  }

  /**
   * The payer approves. `captureIssue` makes the capture a 422, `captureOverrides` replace fields of
   * the capture, and `authenticationResult` is the 3-D Secure result of a card.
   */
  function approve(paymentId, { authenticationResult, ...captureOptions } = {}) {
    const payment = Object.assign(payments.get(paymentId), captureOptions);
    payment.order.status = 'APPROVED';
    if (authenticationResult)
      payment.order.payment_source.card.authentication_result = authenticationResult;
    events.record(paymentId, 'CHECKOUT.ORDER.APPROVED', payment.order);
    if (payment.request.processing_instruction) capture(payment);
  }

  /** Returns the captures and refunds of all payments for our order `orderId`. */
  function getMovements(orderId) {
    const matches = [...payments.values()].filter((payment) => payment.orderId === orderId);
    return {
      captures: matches.flatMap((payment) => payment.captures),
      refunds: matches.flatMap((payment) => payment.refunds),
    };
  }

  /** Returns `{ return_url, cancel_url }`, to which the payer's browser is sent. */
  function getRedirectUrls(paymentId) {
    return payments.get(paymentId).source.experience_context;
  }

  return { payments, createOrder, getOrder, captureOrder, approve, getMovements, getRedirectUrls };
}

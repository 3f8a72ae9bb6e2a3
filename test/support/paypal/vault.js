import { CARD_DETAILS, createId, createLink, createRefusal, NOT_FOUND } from './resources.js';

export function createVault() {
  const setupTokens = new Map();
  const paymentTokens = new Map();

  function storeToken(paymentMethod, customer = { id: createId() }) {
    const details = paymentMethod === 'card' ? CARD_DETAILS : {};
    const token = { id: createId(), customer, payment_source: { [paymentMethod]: details } };
    paymentTokens.set(token.id, token);
    return token;
  }

  return {
    setupTokens,
    paymentTokens,
    storeToken,

    /** The payer approves the newest setup token. Returns the address that they are sent back to. */
    approveLatestSetup() {
      const setupToken = [...setupTokens.values()].at(-1);
      setupToken.status = 'APPROVED';
      return Object.values(setupToken.payment_source)[0].experience_context.return_url;
    },

    createSetupToken({ body }) {
      const id = createId();
      const links = [createLink('approve', `/agreements/approve?approval_session_id=${id}`)];
      setupTokens.set(id, { ...body, id, status: 'PAYER_ACTION_REQUIRED', links });
      return { status: 201, body: setupTokens.get(id) };
    },

    getSetupToken({ params }) {
      return setupTokens.has(params.id)
        ? { status: 200, body: setupTokens.get(params.id) }
        : NOT_FOUND;
    },

    createPaymentToken({ body }) {
      const setupToken = setupTokens.get(body.payment_source.token.id);
      if (setupToken.status !== 'APPROVED') return createRefusal('SETUP_TOKEN_NOT_APPROVED');
      const [paymentMethod] = Object.keys(setupToken.payment_source);
      return { status: 201, body: storeToken(paymentMethod, setupToken.customer) };
    },

    deletePaymentToken({ params }) {
      paymentTokens.delete(params.id);
      return { status: 204 };
    },
  };
}

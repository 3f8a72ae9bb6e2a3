// The fields are frames of PayPal's JavaScript SDK v6, so the card number never reaches our origin.
const FIELD_STYLE = {
  input: { border: '1px solid #6B7280', borderRadius: '12px', fontSize: '17px', height: '56px' },
};

const form = document.querySelector('#card-form');
const submitButton = form.querySelector('button');
const cardError = document.querySelector('#card-error');
const { clientId, collection, providerId, returnUrl } = form.dataset;

async function createSession() {
  const sdk = await window.paypal.createInstance({ clientId, components: ['card-fields'] });
  return collection === 'orders'
    ? sdk.createCardFieldsOneTimePaymentSession()
    : sdk.createCardFieldsSavePaymentSession();
}

function mountFields(session) {
  for (const container of form.querySelectorAll('[data-field]')) {
    const { field: type, label } = container.dataset;
    container.append(
      session.createCardFieldsComponent({ type, label, ariaLabel: label, style: FIELD_STYLE }),
    );
  }
}

async function submitCard(session) {
  submitButton.disabled = true;
  cardError.hidden = true;
  const { state } = await session.submit(providerId).catch(() => ({ state: 'failed' }));
  if (state === 'succeeded') {
    window.location.assign(returnUrl);
    return;
  }
  // The state 'canceled' means that the payer closed the bank's challenge, which is no error.
  cardError.hidden = state === 'canceled';
  submitButton.disabled = false;
}

try {
  const session = await createSession();
  mountFields(session);
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    submitCard(session);
  });
  submitButton.disabled = false;
} catch {
  document.querySelector('#load-error').hidden = false;
}

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useTicketStore } from '@perron/mobile/src/stores/ticketStore';
import { JOURNEYS } from '../../memoryServer/fixedData';
import {
  approvePayment,
  EMAIL,
  fillField,
  pressControl,
  renderCheckout,
  renderSignedInApp,
  signInByCode,
} from '../support/accountSteps';
import { dropNextOrderResponse, server, setTime } from '../support/memoryServer';

async function listOrderStatuses(api) {
  const { body } = await api.get('/api/orders');
  return body.orders.map((order) => order.status);
}

describe('Checkout', () => {
  test('a planned journey is bought with a saved card', async () => {
    await renderSignedInApp({ hasSavedCard: true });
    fireEvent.press(await screen.findByTestId('to-field'));
    await fillField(/^Station, stop/, 'Utrecht');
    await pressControl(/^Utrecht Centraal/);
    await pressControl('Search');
    await pressControl(/Departs 10:00/);
    await pressControl('Buy tickets');
    await pressControl('Pay €11.00');

    expect(await screen.findByText('Payment complete')).toBeVisible();
  });

  test('a second tap on Pay before the button is disabled makes no second order', async () => {
    const { api } = await renderCheckout({ hasSavedCard: true });
    const payButton = await screen.findByRole('button', { name: 'Pay €11.00' });

    act(() => {
      fireEvent.press(payButton);
      fireEvent.press(payButton);
    });

    await screen.findByText('Payment complete');
    expect(await listOrderStatuses(api)).toEqual(['paid']);
  });

  test('a method is disabled below its minimum amount, with the reason', async () => {
    await renderCheckout({ journey: { ...JOURNEYS[0], id: 'short-ride', priceCents: 99 } });

    const bancontact = await screen.findByRole('radio', { name: /Bancontact/ });

    expect(bancontact).toBeDisabled();
    expect(bancontact).toHaveTextContent(/Minimum €1\.00/);
  });

  test('the ticket of a paid order reaches the phone when the response is lost', async () => {
    await renderCheckout({ hasSavedCard: true });
    dropNextOrderResponse();

    await pressControl('Pay €11.00');

    await waitFor(() => expect(useTicketStore.getState().tickets).toHaveLength(1));
  });

  test('a 401 leads to sign-in and back to the same basket', async () => {
    await renderCheckout();
    await pressControl(/Noor/, 'checkbox');
    server.expireTokens();
    await pressControl('Pay €16.50');
    await signInByCode(EMAIL);

    expect(await screen.findByRole('checkbox', { name: /Noor/ })).toBeChecked();
  });

  test('a changed price is shown and nothing is ordered', async () => {
    const { api } = await renderCheckout({ hasSavedCard: true });
    await screen.findByText('Pay €11.00');
    await api.patch('/api/me').send({ birthDate: '1950-01-01' });
    await pressControl('Pay €11.00');

    expect(await screen.findByText(/The price has changed/)).toBeVisible();
    expect(screen.getByText('Pay €7.26')).toBeVisible();
    expect(await listOrderStatuses(api)).toEqual([]);
  });

  test('a journey that has left is replaced by the next one, with the same travellers', async () => {
    const { controls } = await renderCheckout();
    await pressControl(/Noor/, 'checkbox');
    await setTime(controls, '2027-01-07T09:01:00Z');
    await pressControl('Take this journey instead');

    expect(await screen.findByText('Pay €12.30')).toBeVisible();
  });

  test('paying another way after a timeout does not charge twice', async () => {
    const { api } = await renderCheckout({ hasSavedCard: true });
    dropNextOrderResponse();
    await pressControl('Pay €11.00');
    await screen.findByText(/taking too long/);
    await pressControl('iDEAL', 'radio');
    await pressControl('Pay €11.00');

    await screen.findByText('Payment complete');
    expect(await listOrderStatuses(api)).toEqual(['paid']);
  });

  test('paying another way cancels the pending order first', async () => {
    const { api } = await renderCheckout({ hasSavedCard: true });
    await pressControl('iDEAL', 'radio');
    await pressControl('Pay €11.00');
    await pressControl('Close');
    await pressControl(/4242/, 'radio');
    await pressControl('Pay €11.00');

    await screen.findByText('Payment complete');
    expect(await listOrderStatuses(api)).toEqual(['paid', 'cancelled']);
  });

  test('after the two-minute poll, the order stays pending and can be checked again', async () => {
    const { device, controls } = await renderCheckout();
    await pressControl('Pay €11.00');
    await screen.findByText(/Finish paying/);
    await setTime(controls, '2027-01-07T08:02:00Z');
    await screen.findByText(/no confirmation yet/);

    await approvePayment(device.browser.openAuthSession.mock.calls[0][0]);
    await pressControl('Check again');
    expect(await screen.findByText('Payment complete')).toBeVisible();
  });

  test('an under-4 who is added at checkout cannot travel alone', async () => {
    await renderCheckout();
    await pressControl('Add companion');
    for (const [label, text] of Object.entries({
      Name: 'Bo',
      Day: '1',
      Month: '2',
      Year: '2025',
    })) {
      await fillField(label, text);
    }
    await pressControl('Save');
    await pressControl(/Sam/, 'checkbox');

    expect(screen.getByText(/Children under 4 travel free/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Pay €0.00' })).toBeDisabled();
  });
});

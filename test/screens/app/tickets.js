import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { pressControl, renderSignedInApp } from '../support/accountSteps';
import { setTime } from '../support/memoryServer';

describe('Tickets', () => {
  async function openTicket() {
    const app = await renderSignedInApp({ hasTicket: true });
    const card = /Valid from 09:30/;
    await screen.findByText(card);
    AppState.addEventListener.mockClear();
    await pressControl(card);
    await expectBrightness(app.device, 1);
    return app;
  }

  function expectBrightness(device, level) {
    return waitFor(() => expect(device.brightness.setLevel).toHaveBeenLastCalledWith(level));
  }

  test('leaving a ticket restores the brightness', async () => {
    const { device } = await openTicket();
    await pressControl('Close');
    await expectBrightness(device, 0.2);
  });

  test('sending a ticket to the background restores the brightness', async () => {
    const { device } = await openTicket();
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
    await expectBrightness(device, 0.2);
  });

  test('offline, a ticket moves from Upcoming through Active to Past', async () => {
    const { controls } = await renderSignedInApp({ hasTicket: true });
    await pressControl('Tickets', 'tab');
    await waitFor(() =>
      expect(screen.getByRole('tab', { name: /Upcoming/ })).toHaveTextContent('Upcoming1'),
    );
    await act(() => controls.setOnline(false));

    await setTime(controls, '2027-01-07T08:30:00Z');
    await pressControl(/Active/, 'tab');
    expect(await screen.findByText('Valid until 11:27')).toBeVisible();

    await setTime(controls, '2027-01-07T10:27:00Z');
    await pressControl('Past', 'tab');
    expect(await screen.findByText('Expired')).toBeVisible();
  });
});

import { act, screen, userEvent } from '@testing-library/react-native';
import { useSupportStore } from '@perron/mobile/src/stores/supportStore';
import { renderApp } from '../support/renderApp';

async function openHelpOffline(now) {
  const app = await renderApp({ now });
  await userEvent.press(screen.getByRole('tab', { name: 'Account' }));
  await userEvent.press(await screen.findByText('Help'));
  return app;
}

describe('Help', () => {
  test('Help closes at 23:00 while it is on screen, with no connection', async () => {
    const { controls } = await openHelpOffline('2027-01-08T22:59:00+01:00');
    expect(screen.getByText('Open until 23:00')).toBeOnTheScreen();

    await act(() => controls.setTime('2027-01-08T23:00:00+01:00'));

    expect(screen.getByText('Closed until 07:00 tomorrow')).toBeOnTheScreen();
  });

  test('Call dials the stored support number with no connection', async () => {
    useSupportStore.setState({ phone: '+31000000000' });
    const { device } = await openHelpOffline('2027-01-08T12:00:00+01:00');

    await userEvent.press(screen.getByRole('button', { name: 'Call' }));

    expect(device.browser.openUrl).toHaveBeenCalledWith('tel:+31000000000');
  });
});

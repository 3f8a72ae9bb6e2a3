import { screen } from '@testing-library/react-native';
import QRCodeSvg from 'react-native-qrcode-svg';
import { useAuthStore } from '@perron/mobile/src/stores/authStore';
import { useBasketStore } from '@perron/mobile/src/stores/basketStore';
import { useClockStore } from '@perron/mobile/src/stores/clockStore';
import { useCompanionStore } from '@perron/mobile/src/stores/companionStore';
import { useGuidanceStore } from '@perron/mobile/src/stores/guidanceStore';
import { usePreferencesStore } from '@perron/mobile/src/stores/preferencesStore';
import { usePurchaseStore } from '@perron/mobile/src/stores/purchaseStore';
import { useQueryStore } from '@perron/mobile/src/stores/queryStore';
import { useRecentSearchesStore } from '@perron/mobile/src/stores/recentSearchesStore';
import { useSavedPlacesStore } from '@perron/mobile/src/stores/savedPlacesStore';
import { useSupportStore } from '@perron/mobile/src/stores/supportStore';
import { useSwipeStore } from '@perron/mobile/src/stores/swipeStore';
import { useTicketStore } from '@perron/mobile/src/stores/ticketStore';
import { pressControl } from '../support/accountSteps';
import { renderApp } from '../support/renderApp';
import { STORED_STATE } from '../support/storedState';

const STORES_BY_NAME = {
  auth: useAuthStore,
  basket: useBasketStore,
  clock: useClockStore,
  companions: useCompanionStore,
  guidance: useGuidanceStore,
  preferences: usePreferencesStore,
  purchase: usePurchaseStore,
  query: useQueryStore,
  recentSearches: useRecentSearchesStore,
  savedPlaces: useSavedPlacesStore,
  support: useSupportStore,
  swipe: useSwipeStore,
  tickets: useTicketStore,
};

function renderOffline(options) {
  return renderApp({ storedState: STORED_STATE, ...options });
}

describe('Stored state, after a cold start offline', () => {
  test('every store holds all of its saved values', async () => {
    await renderOffline({ notificationPermission: 'denied' });

    const entries = Object.entries(STORES_BY_NAME).map(([name, store]) => [name, store.getState()]);
    expect(Object.fromEntries(entries)).toMatchObject(STORED_STATE);
  });

  test('a ticket shows its QR code', async () => {
    await renderOffline();

    await pressControl(/Valid until 10:23/);

    expect(screen.UNSAFE_getByType(QRCodeSvg).props.value).toBe('payload-1');
  });

  test('a running swipe trip shows its QR code', async () => {
    await renderOffline();

    await pressControl('Swipe', 'tab');
    await pressControl('Show QR code');

    expect(screen.UNSAFE_getByType(QRCodeSvg).props.value).toBe('payload-2');
  });

  test('a recent search shows its saved journeys', async () => {
    await renderOffline();

    await pressControl(/from Amsterdam Centraal$/i);

    expect(await screen.findByTestId('journey-card')).toHaveTextContent(/€11\.00/);
  });

  test('Live trip shows the last known delay and its age by the corrected clock', async () => {
    await renderOffline();

    await pressControl(/^Live trip/);

    expect(await screen.findByText('6 min late')).toBeOnTheScreen();
    expect(screen.getByText('Updated 10 min ago')).toBeOnTheScreen();
    expect(screen.queryByText('Live')).toBeNull();
  });
});

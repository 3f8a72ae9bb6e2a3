import { TEST_CARDS } from '@perron/dev/testCards';
import { saveCard } from '../purchases.js';
import { endSwipeTrip, getStopPosition, signInWithCard, startSwipeTrip } from '../swipeTrips.js';

const START_POSITION = getStopPosition('mt-station');
const END_POSITION = getStopPosition('mt-markt');

export function createSwipeRequests({ server, createAutoClosedTrip }) {
  async function addressRunningTrip() {
    const { api, trip } = await startSwipeTrip(server);
    return { api, params: { id: trip.id } };
  }

  return {
    'GET /api/swipe/area': () => ({ query: START_POSITION }),
    'GET /api/swipe/stops': () => ({ query: { q: 'markt' } }),
    'GET /api/swipe/status': addressRunningTrip,
    'GET /api/swipe/trips': async () => ({
      ...(await addressRunningTrip()),
      query: { cursor: undefined },
    }),
    'POST /api/swipe/trips': async () => ({
      ...(await signInWithCard(server)),
      body: START_POSITION,
    }),
    'GET /api/swipe/trips/:id': addressRunningTrip,
    'GET /api/swipe/trips/:id/quote': async () => ({
      ...(await addressRunningTrip()),
      query: END_POSITION,
    }),
    'POST /api/swipe/trips/:id/end': async () => ({
      ...(await addressRunningTrip()),
      body: { position: END_POSITION, stopId: null, endedAt: server.clock.now().toISOString() },
    }),
    'POST /api/swipe/trips/:id/dispute': async () => {
      const { api, trip } = await createAutoClosedTrip();
      return { api, params: { id: trip.id }, body: { stopId: trip.startStop.stopId } };
    },
    'POST /api/swipe/trips/:id/payment': async () => {
      const { api, trip } = await startSwipeTrip(server, {
        cardNumber: TEST_CARDS.insufficientFunds.number,
      });
      await endSwipeTrip(api, trip);
      await saveCard(api);
      return { api, params: { id: trip.id } };
    },
  };
}

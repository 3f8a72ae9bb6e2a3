import { SAMPLE_TRIP_QUERY } from '@perron/dev/stand-ins/payments/seedPurchases';

const POSITION = { lat: 52.3771, lon: 4.898 };

export function createPublicRequests({ server, journey }) {
  return {
    'GET /api/health': () => ({}),
    'POST /api/journeys/search': () => ({
      body: {
        ...SAMPLE_TRIP_QUERY,
        time: server.clock.now().toISOString(),
        minChangeMinutes: null,
        modes: null,
        cursor: null,
      },
    }),
    'GET /api/journeys/:id': () => ({ params: { id: journey.id } }),
    'GET /api/journeys/:id/bike-offer': () => ({ params: { id: journey.id } }),
    'GET /api/stops/nearby': () => ({ query: { ...POSITION, wheelchair: false } }),
    'GET /api/stops/:id/departures': () => ({ params: { id: 'stoparea:asd' } }),
    'GET /api/fares': () => ({}),
    'GET /api/places': () => ({ query: { q: 'utrecht c', ...POSITION } }),
    'GET /api/places/nearest': () => ({ query: POSITION }),
    'GET /api/walks': () => ({
      query: {
        fromLat: POSITION.lat,
        fromLon: POSITION.lon,
        toLat: 52.3731,
        toLon: 4.8932,
        wheelchair: false,
      },
    }),
    'GET /api/shared-stations': () => ({ query: POSITION }),
    'GET /api/support/hours': () => ({}),
    'GET /api/payment-options': () => ({}),
    'GET /api/inspection/keys': () => ({}),
    'GET /api/inspection/revocations': () => ({}),
  };
}

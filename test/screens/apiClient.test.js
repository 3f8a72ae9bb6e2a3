import { api, apiClient } from '@perron/mobile/src/api/client';
import { getNow, useClockStore } from '@perron/mobile/src/stores/clockStore';
import { clearUserData } from '@perron/mobile/src/stores/userData';

const SERVER_DATE = 'Thu, 07 Jan 2027 08:00:00 GMT';
const SERVER_TIME = Date.parse(SERVER_DATE);
const HOUR_MS = 3_600_000;

let deviceTime;

/** Answers every request with `data`, after calling `beforeResponse`. */
function mockResponse(data, beforeResponse) {
  apiClient.defaults.adapter = async () => {
    beforeResponse?.();
    return { status: 200, headers: { date: SERVER_DATE }, data };
  };
}

beforeEach(() => {
  deviceTime = SERVER_TIME;
  useClockStore.setState({ deviceClock: { now: () => deviceTime }, serverOffsetMs: 0 });
});

test('a response corrects the clock of a phone that is an hour behind', async () => {
  deviceTime -= HOUR_MS;
  mockResponse({});

  await api.get('/fares');

  expect(getNow()).toBe(SERVER_TIME);
});

test('a response that waited an hour in a suspended app does not set the clock back', async () => {
  mockResponse({}, () => {
    deviceTime += HOUR_MS;
  });

  await api.get('/fares');

  expect(getNow()).toBe(SERVER_TIME + HOUR_MS);
});

test('a response that arrives after a sign-out is rejected', async () => {
  mockResponse({ tickets: [] }, clearUserData);

  await expect(api.get('/tickets')).rejects.toMatchObject({ code: 'unauthorized' });
});

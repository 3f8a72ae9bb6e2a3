// The SDK starts an interval on import, which with real timers would keep Jest from exiting.
jest.useFakeTimers({ advanceTimers: true });
const Sentry = require('@sentry/react-native');
const { startCrashReports } = require('@perron/mobile/src/device/crashReports');

const NAME = 'Sanne de Vries';
const EMAIL = 'sanne@example.org';
const TOKEN = 'qYl0kN3sVb7-Jw_uT5rXc9HdZp2mLe8aGf4iOy6BvKs';
const LATITUDE = '52.37891';
const QR_PAYLOAD = 'P1.k1.WyJ0aWNrZXQiLCJVdHJlY2h0IiwxODAwXQ.c2lnbmF0dXJl';
const PERSONAL_VALUES = [NAME, EMAIL, TOKEN, LATITUDE, QR_PAYLOAD];

const sendRequest = jest.fn(async () => ({ status: 200, headers: new Map() }));
let crashReports;

// Without its native module, the real SDK sends each event through fetch.
beforeAll(() => {
  globalThis.__DEV__ = false;
  globalThis.fetch = sendRequest;
  // The SDK calls the previous handler, and Jest's rethrows the error.
  ErrorUtils.setGlobalHandler(jest.fn());
  crashReports = startCrashReports('https://key@sentry.example.invalid/1');
});

afterAll(async () => {
  await Sentry.close();
  jest.useRealTimers();
});

async function getSentEnvelope() {
  await Sentry.flush();
  const [, request] = sendRequest.mock.lastCall;
  return request.body;
}

function findPersonalValues(envelope) {
  return PERSONAL_VALUES.filter((value) => envelope.includes(value));
}

test('an unhandled error is sent with its type and message', async () => {
  await ErrorUtils.getGlobalHandler()(new TypeError('legs is not iterable'), false);

  expect(await getSentEnvelope()).toContain('"type":"TypeError","value":"legs is not iterable"');
});

test('personal data in an error message is redacted', async () => {
  const message = `Save failed: ${EMAIL} Bearer ${TOKEN} at ${LATITUDE} ${QR_PAYLOAD} {"name":"${NAME}"}`;

  await crashReports.captureError(new Error(message));

  const envelope = await getSentEnvelope();
  expect(envelope).toContain('Save failed: [redacted]');
  expect(findPersonalValues(envelope)).toEqual([]);
});

test('breadcrumbs, the user and attached data are not sent', async () => {
  Sentry.addBreadcrumb({ category: 'xhr', data: { url: `/api/stops/nearby?lat=${LATITUDE}` } });
  Sentry.addBreadcrumb({ category: 'touch', message: NAME });
  Sentry.setUser({ email: EMAIL });
  Sentry.setExtra('token', TOKEN);
  Sentry.setContext('ticket', { qrPayload: QR_PAYLOAD });
  Sentry.setContext('device', { name: NAME });

  await crashReports.captureError(new Error('Render failed'));

  const envelope = await getSentEnvelope();
  expect(envelope).toContain('Render failed');
  expect(findPersonalValues(envelope)).toEqual([]);
});

import { act } from '@testing-library/react-native';
import { apiClient } from '@perron/mobile/src/api/client';
import { startMemoryServer } from '../../memoryServer/startMemoryServer';

/** The in-memory API, which is new for each test. */
export let server;

beforeEach(async () => {
  // Responses arrive over a real socket, so they can update state between two act() scopes.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startMemoryServer();
});

afterEach(() => server.close());

export async function setTime(controls, instant) {
  server.clock.set(instant);
  await act(() => controls.setTime(instant));
}

/** Lets the next order reach the server, and turns its response into a timeout. */
export function dropNextOrderResponse() {
  const interceptorId = apiClient.interceptors.response.use((response) => {
    if (response.config.url !== '/orders') return response;
    apiClient.interceptors.response.eject(interceptorId);
    throw Object.assign(new Error('Request timed out'), { code: 'ETIMEDOUT' });
  });
}

import { onlineManager } from '@tanstack/react-query';
import { create } from 'axios';
import { getDeviceNow, recordServerTime } from '../stores/clockStore';
import { getUserDataVersion } from '../stores/userData';
import { createRequestError, RequestError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;
/** For requests that wait for the payment provider. */
export const PAYMENT_TIMEOUT_MS = 30_000;

export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/** Sends an axios request `config`. Resolves to the JSON body or rejects with a RequestError. */
async function sendRequest(config) {
  if (!onlineManager.isOnline()) throw new RequestError('offline');
  const sentAt = getDeviceNow();
  const userDataVersion = getUserDataVersion();
  const response = await apiClient.request(config).catch((axiosError) => {
    throw createRequestError(axiosError);
  });
  recordServerTime(Date.parse(response.headers.date), sentAt);
  // A response that arrives after its user has signed out must not be stored for the next user.
  if (userDataVersion !== getUserDataVersion()) throw new RequestError('unauthorized');
  return response.data;
}

export const api = {
  get: (url, params, config) => sendRequest({ method: 'get', url, params, ...config }),
  post: (url, data, config) => sendRequest({ method: 'post', url, data, ...config }),
  put: (url, data) => sendRequest({ method: 'put', url, data }),
  patch: (url, data) => sendRequest({ method: 'patch', url, data }),
  delete: (url) => sendRequest({ method: 'delete', url }),
};

import { QueryClient } from '@tanstack/react-query';

/** Separate from the app's client, so that the dev tools keep working while the app is offline. */
export const devQueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

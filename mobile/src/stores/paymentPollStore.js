import { create } from 'zustand';
import { useNow } from '../hooks/useNow';
import { getNow } from './clockStore';

const POLL_DURATION_MS = 120_000;
const POLL_INTERVAL_MS = 2000;

const usePaymentPollStore = create(() => ({ pollUntil: 0 }));

export function startPaymentPoll() {
  usePaymentPollStore.setState({ pollUntil: getNow() + POLL_DURATION_MS });
}

/** Returns a `refetchInterval`: milliseconds for two minutes after a start, and then false. */
export function usePaymentPollInterval() {
  const pollUntil = usePaymentPollStore((state) => state.pollUntil);
  return useNow() < pollUntil && POLL_INTERVAL_MS;
}

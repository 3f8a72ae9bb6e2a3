import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useIsSignedIn } from '../stores/authStore';
import { completeBasket } from '../stores/basketStore';
import { usePaymentPollInterval } from '../stores/paymentPollStore';
import {
  endPurchase,
  getOrCreateIdempotencyKey,
  getPendingOrderId,
  setPendingOrderId,
} from '../stores/purchaseStore';
import { saveOrderTickets } from '../stores/ticketStore';
import { api, PAYMENT_TIMEOUT_MS } from './client';
import { queryClient } from './queryClient';
import { refreshTickets } from './tickets';

/** Saves the tickets of a final `order` on the phone, and ends the purchase that created it. */
function applyOrderOutcome(order) {
  if (order.status === 'pending') return;
  saveOrderTickets(order);
  if (order.id !== getPendingOrderId()) return;
  endPurchase();
  if (order.status === 'paid') completeBasket(order.journeyId);
  refreshTickets();
  queryClient.invalidateQueries({ queryKey: ['orders'] });
  queryClient.invalidateQueries({ queryKey: ['savedMethods'], refetchType: 'all' });
}

function cacheOrder(order) {
  applyOrderOutcome(order);
  queryClient.setQueryData(['order', order.id], order);
  return order;
}

async function fetchOrder(orderId, signal) {
  const { order } = await api.get(`/orders/${orderId}`, undefined, { signal });
  applyOrderOutcome(order);
  return order;
}

async function submitOrder(request) {
  const { order } = await api.post('/orders', request, {
    headers: { 'Idempotency-Key': await getOrCreateIdempotencyKey() },
    timeout: PAYMENT_TIMEOUT_MS,
  });
  setPendingOrderId(order.id);
  return cacheOrder(order);
}

async function cancelOrder(orderId) {
  const { order } = await api.post(`/orders/${orderId}/cancel`);
  return cacheOrder(order);
}

/**
 * Handles a basket that changed while an earlier order was unresolved. An earlier order for the
 * same journey is cancelled first; if it turns out to be paid, it is the result.
 */
async function replaceOrder(earlierOrderId, request) {
  const earlierOrder = await fetchOrder(earlierOrderId);
  if (earlierOrder.journeyId === request.journeyId) {
    const finalOrder = await cancelOrder(earlierOrderId);
    if (finalOrder.status === 'paid') {
      endPurchase();
      return finalOrder;
    }
  }
  endPurchase();
  return submitOrder(request);
}

async function placeOrder(request) {
  try {
    return await submitOrder(request);
  } catch (error) {
    if (error.code !== 'idempotency_conflict') throw error;
    return replaceOrder(error.details.orderId, request);
  }
}

export function usePlaceOrder() {
  return useMutation({
    mutationFn: placeOrder,
    async onError(error) {
      // Without a response the order may have been paid, and its tickets must reach the phone.
      if (error.status === null) refreshTickets();
      // A refusal means that the price, journey, travellers or methods on screen are out of date.
      if (error.status >= 400 && error.status < 500 && error.status !== 401) {
        await queryClient.invalidateQueries();
      }
    },
  });
}

/** Loads an order, again on each return to the app, and polls it while the payment poll runs. */
export function useOrder(orderId) {
  const pollInterval = usePaymentPollInterval();
  return useQuery({
    queryKey: ['order', orderId],
    queryFn: ({ signal }) => fetchOrder(orderId, signal),
    enabled: useIsSignedIn() && Boolean(orderId),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && pollInterval,
  });
}

export function useOrderHistory() {
  return useInfiniteQuery({
    queryKey: ['orders'],
    queryFn: ({ pageParam }) => api.get('/orders', { cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.orders),
    enabled: useIsSignedIn(),
  });
}

export function useCancelOrder() {
  return useMutation({
    mutationFn: cancelOrder,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['orders'] }),
  });
}

export function useRefundOrder() {
  return useMutation({
    mutationFn: (orderId) =>
      api.post(`/orders/${orderId}/refund`, undefined, { timeout: PAYMENT_TIMEOUT_MS }),
    onSuccess: ({ order }) => cacheOrder(order),
    onSettled() {
      refreshTickets();
      queryClient.invalidateQueries({ queryKey: ['orders'] });
    },
  });
}

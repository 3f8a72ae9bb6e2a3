// A link proves nothing about the payment: it only makes the server ask the provider.
import { eq } from 'drizzle-orm';
import { methodSetups } from '../../models/methodSetups.js';
import { orders } from '../../models/orders.js';
import { findUser } from '../accounts/users.js';
import { cancelOrder } from '../orders/orderCancellation.js';
import { getOrder } from '../orders/orderRows.js';
import { syncPayment } from '../orders/payments.js';
import {
  closeMethodSetup,
  getMethodSetup,
  syncMethodSetup,
} from '../paymentMethods/methodSetups.js';
import { getAppLink, getPageLinks, hasTimedOut } from './pageLinks.js';

const COLLECTIONS = {
  orders: {
    idParameter: 'orderId',
    getAttempt: (database, pageToken) => getOrder(database, eq(orders.pageToken, pageToken)),
    getProviderId: (order) => order.paymentIntentId,
    sync: syncPayment,
    cancel: (context, order) => cancelOrder(context, order.id, 'traveller'),
  },
  setups: {
    idParameter: 'setupId',
    getAttempt: (database, pageToken) =>
      getMethodSetup(database, eq(methodSetups.pageToken, pageToken)),
    getProviderId: (setup) => setup.providerSetupId,
    sync: syncMethodSetup,
    cancel: (context, setup) => closeMethodSetup(context, setup, { status: 'cancelled' }),
  },
};

export const PAGE_COLLECTIONS = Object.keys(COLLECTIONS);

/** Returns what the pages show of the order or method setup that `pageToken` belongs to. */
export async function getPaymentPage(context, { collection, pageToken }) {
  const { idParameter, getAttempt, getProviderId } = COLLECTIONS[collection];
  const attempt = await getAttempt(context.database, pageToken);
  const user = await findUser(context.database, attempt.userId);
  return {
    attempt,
    language: user?.language ?? 'en',
    isOpen: attempt.status === 'pending' && !hasTimedOut(attempt, context.clock.now()),
    providerId: getProviderId(attempt),
    links: getPageLinks(context, collection, pageToken),
    appLink: getAppLink(context, attempt.returnUrl, { [idParameter]: attempt.id }),
  };
}

export async function handleBrowserReturn(context, { collection, pageToken, isCancellation }) {
  const { sync, cancel } = COLLECTIONS[collection];
  const page = await getPaymentPage(context, { collection, pageToken });
  if (page.attempt.status === 'pending') {
    await sync(context, page.attempt);
    if (isCancellation) await cancel(context, page.attempt);
  }
  return page;
}

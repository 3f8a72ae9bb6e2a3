import { listTicketOrders } from '../services/orders/orderHistory.js';
import { getRevocationList } from '../services/tickets/inspection.js';
import { listVerificationKeys } from '../services/tickets/signingKeys.js';
import { toTicketsJson } from './orderJson.js';

export async function showTickets(req, res) {
  const orders = await listTicketOrders(req.context, req.user.id);
  const now = req.context.clock.now();
  res.json({ tickets: orders.flatMap((order) => toTicketsJson(order, now)) });
}

export function showPublicKeys(req, res) {
  res.json({ keys: listVerificationKeys(req.context).map((key) => key.jwk) });
}

export async function showRevocations(req, res) {
  res.json(await getRevocationList(req.context));
}

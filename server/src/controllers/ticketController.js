import { listTicketOrders } from '../services/orders/orderHistory.js';
import { getRevocationList } from '../services/tickets/inspection.js';
import { listVerificationKeys } from '../services/tickets/signingKeys.js';
import { serializeTickets } from './serializers/orders.js';

export async function getTickets(req, res) {
  const orders = await listTicketOrders(req.context, req.user.id);
  const now = req.context.clock.now();
  res.json({ tickets: orders.flatMap((order) => serializeTickets(order, now)) });
}

export function getPublicKeys(req, res) {
  res.json({ keys: listVerificationKeys(req.context).map((key) => key.jwk) });
}

export async function getRevocations(req, res) {
  res.json(await getRevocationList(req.context));
}

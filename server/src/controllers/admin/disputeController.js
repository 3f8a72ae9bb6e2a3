import { createSettlementFormSchema } from '@perron/rules/backOffice';
import { settleTrip } from '../../services/backOffice/paymentActions.js';
import { openSwipeTrip } from '../../services/backOffice/records.js';
import { listDisputedTrips } from '../../services/swipe/disputes.js';
import { getSwipeTripRecord } from '../../services/swipe/trips.js';
import { parseId } from '../parseId.js';
import { sendPage } from './pages.js';

export async function showDisputes(req, res) {
  await sendPage(req, res, 'disputes', { disputes: await listDisputedTrips(req.context) });
}

export async function showSwipeTrip(req, res) {
  const record = await openSwipeTrip(req.context, req.agent, parseId(req.params.id));
  await sendPage(req, res, 'swipeTrip', record);
}

export async function submitSettlement(req, res) {
  const { trip } = await getSwipeTripRecord(req.context, parseId(req.params.id));
  const { fare, reason } = createSettlementFormSchema(trip.fareCents ?? 0).parse(req.body);
  await settleTrip(req.context, req.agent, { tripId: trip.id, fareCents: fare, reason });
  res.redirect(303, `/admin/swipe-trips/${trip.id}?done=dispute_settled`);
}

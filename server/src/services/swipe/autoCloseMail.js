import { processDueRows } from '../../database/processDueRows.js';
import { swipeTrips } from '../../models/swipeTrips.js';
import { findUser } from '../accounts/users.js';
import { sendMail } from '../mail/sendMail.js';
import { getFormatters, getTranslator } from '../translation.js';
import { updateTrip } from './trips.js';

const MAIL_QUEUE = { table: swipeTrips, dueColumn: 'mailDueAt', leaseSeconds: 15 * 60 };

function createMail(trip, { email, language }) {
  const t = getTranslator(language);
  const { formatDate, formatTime, formatPrice } = getFormatters(language);
  const price = formatPrice(trip.maximumFareCents);
  const startTime = t('time.dayAndTime', {
    day: formatDate(trip.startedAt),
    time: formatTime(trip.startedAt),
  });
  return {
    to: email,
    language,
    subject: t('swipe.closedTitle'),
    paragraphs: [t('swipe.closedMessage', { price }), t('swipe.disputeInApp')],
    rows: [
      { label: t('placeFields.from'), value: trip.startStop.label },
      { label: t('swipe.swipedIn'), value: startTime },
      { label: t('swipe.maximumFare'), value: price, isTotal: true },
    ],
  };
}

async function sendAutoCloseMail(context, trip) {
  await sendMail(context, createMail(trip, await findUser(context.database, trip.userId)));
  await updateTrip(context.database, trip.id, { mailDueAt: null });
}

export function sendAutoCloseMails(context) {
  return processDueRows(context, MAIL_QUEUE, sendAutoCloseMail);
}

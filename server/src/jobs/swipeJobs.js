import { closeOverdueTrips } from '../services/swipe/autoClose.js';
import { sendAutoCloseMails } from '../services/swipe/autoCloseMail.js';
import { eraseExpiredSwipeStops } from '../services/swipe/erasure.js';

const EVERY_30_SECONDS = '*/30 * * * * *';
const NIGHTLY = '40 3 * * *';

export const swipeJobs = [
  { name: 'close-overdue-swipe-trips', schedule: EVERY_30_SECONDS, run: closeOverdueTrips },
  { name: 'send-auto-close-mails', schedule: EVERY_30_SECONDS, run: sendAutoCloseMails },
  { name: 'erase-expired-swipe-stops', schedule: NIGHTLY, run: eraseExpiredSwipeStops },
];

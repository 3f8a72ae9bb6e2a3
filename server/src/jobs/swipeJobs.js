import { closeOverdueTrips } from '../services/swipe/autoClose.js';
import { sendAutoCloseMails } from '../services/swipe/autoCloseMail.js';
import { eraseExpiredSwipeStops } from '../services/swipe/erasure.js';
import { EVERY_30_SECONDS, NIGHTLY } from './schedules.js';

export const swipeJobs = [
  { name: 'close-overdue-swipe-trips', schedule: EVERY_30_SECONDS, run: closeOverdueTrips },
  { name: 'send-auto-close-mails', schedule: EVERY_30_SECONDS, run: sendAutoCloseMails },
  { name: 'erase-expired-swipe-stops', schedule: NIGHTLY, run: eraseExpiredSwipeStops },
];

import { ASSET_DIRECTORIES } from '@perron/backoffice/assets';
import express, { Router } from 'express';
import * as audit from '../controllers/admin/auditController.js';
import * as chats from '../controllers/admin/chatController.js';
import * as disputes from '../controllers/admin/disputeController.js';
import * as hours from '../controllers/admin/hoursController.js';
import * as orders from '../controllers/admin/orderController.js';
import { captureFormError, sendErrorPage } from '../controllers/admin/pages.js';
import * as reviews from '../controllers/admin/reviewController.js';
import * as sessions from '../controllers/admin/sessionController.js';
import * as ticketChecks from '../controllers/admin/ticketCheckController.js';
import { requireAgent, secureAdminRequest } from '../middlewares/adminSecurity.js';
import { rejectUnknownRoute } from '../middlewares/handleErrors.js';

export const adminRoutes = Router();

/** Routes a form to `submit`. If that refuses it, `showForm` renders the page with the errors. */
function addForm(path, submit, showForm) {
  adminRoutes.post(path, submit, captureFormError, showForm);
}

for (const [path, directory] of Object.entries(ASSET_DIRECTORIES)) {
  adminRoutes.use(path, express.static(directory, { index: false }));
}

adminRoutes.use('/admin', secureAdminRequest);
adminRoutes.get('/admin/sign-in', sessions.showEmailForm);
addForm('/admin/sign-in', sessions.submitEmail, sessions.showEmailForm);
addForm('/admin/sessions', sessions.submitCode, sessions.showCodeForm);

adminRoutes.use('/admin', requireAgent);
adminRoutes.post('/admin/sign-out', sessions.submitSignOut);

adminRoutes.get('/admin', orders.showLookup);
adminRoutes.get('/admin/orders/:id', orders.showOrder);
adminRoutes.get('/admin/orders/:id/refund', orders.showRefundForm);
addForm('/admin/orders/:id/refund', orders.submitRefund, orders.showRefundForm);

adminRoutes.get('/admin/disputes', disputes.showDisputes);
adminRoutes.get('/admin/swipe-trips/:id', disputes.showSwipeTrip);
addForm('/admin/swipe-trips/:id', disputes.submitSettlement, disputes.showSwipeTrip);

adminRoutes.get('/admin/reviews', reviews.showReviews);
adminRoutes.post('/admin/reviews/refunds/:id', reviews.submitRefundRetry);
adminRoutes.post('/admin/reviews/refunds/:id/manual', reviews.submitManualRefund);
adminRoutes.post('/admin/reviews/payments/:id', reviews.submitPaymentReview);

adminRoutes.get('/admin/chats', chats.showInbox);
adminRoutes.get('/admin/chats/:userId', chats.showThread);
addForm('/admin/chats/:userId', chats.submitReply, chats.showThread);
adminRoutes.post('/admin/chats/:userId/resolution', chats.submitResolution);

adminRoutes.get('/admin/ticket-check', ticketChecks.showTicketCheck);
addForm('/admin/ticket-check', ticketChecks.submitTicketCheck, ticketChecks.showTicketCheck);

adminRoutes.get('/admin/hours', hours.showHours);
addForm('/admin/hours', hours.submitHoliday, hours.showHours);
adminRoutes.post('/admin/hours/removal', hours.submitHolidayRemoval);

adminRoutes.get('/admin/audit', audit.showAuditLog);

adminRoutes.use('/admin', rejectUnknownRoute, sendErrorPage);

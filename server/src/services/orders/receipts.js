import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, lte } from 'drizzle-orm';
import { PAYMENT_BRAND_NAMES } from '@perron/rules/paymentMethods';
import { processDueRows } from '../../database/processDueRows.js';
import { orders } from '../../models/orders.js';
import { findUser } from '../accounts/users.js';
import { sendMail } from '../mail/sendMail.js';
import { getFormatters, getTranslator } from '../translation.js';
import { recordEvent, updateOrder } from './orderRows.js';

const RECEIPT_QUEUE = { table: orders, dueColumn: 'receiptDueAt', leaseSeconds: 5 * 60 };

function composeReceipt(order, language) {
  const t = getTranslator(language);
  const { formatDate, formatTime, formatPrice } = getFormatters(language);
  const { from, to, departAt } = order.journey;
  const methodName = PAYMENT_BRAND_NAMES[order.paymentMethod] ?? t('paymentMethods.card');

  return {
    subject: t('receipt.subject', { reference: order.reference }),
    paragraphs: [
      to ? t('receipt.route', { from: from.label, to: to.label }) : from.label,
      `${formatDate(departAt)} · ${formatTime(departAt)}`,
      ...(order.kind === 'tickets' ? [t('receipt.ticketsInApp')] : []),
    ],
    rows: [
      { label: t('receipt.order'), value: order.reference },
      ...order.travellers.map(({ name, fareClass, priceCents }) => ({
        label: `${name} · ${t(`fareClasses.${fareClass}`)}`,
        value: formatPrice(priceCents),
      })),
      { label: t('receipt.fee'), value: formatPrice(order.feeCents) },
      {
        label: t('receipt.paidWith'),
        value: order.cardLast4 ? `${methodName} ·· ${order.cardLast4}` : methodName,
      },
      { label: t('receipt.totalPaid'), value: formatPrice(order.totalCents), isTotal: true },
    ],
  };
}

async function sendReceipt(context, order) {
  const { email, language } = await findUser(context.database, order.userId);
  await sendMail(context, { to: email, language, ...composeReceipt(order, language) });
  await context.database.transaction(async (transaction) => {
    await updateOrder(transaction, order.id, { receiptDueAt: null });
    await recordEvent(context, transaction, order.id, { type: 'receipt_sent' });
  });
}

async function claimAndSendReceipt(context, orderId) {
  const now = context.clock.now();
  const [order] = await context.database
    .update(orders)
    .set({ receiptDueAt: addSeconds(now, RECEIPT_QUEUE.leaseSeconds) })
    .where(and(eq(orders.id, orderId), lte(orders.receiptDueAt, now)))
    .returning();
  if (order) await sendReceipt(context, order);
}

/** A slow mail server must not delay a purchase. If this attempt fails, the job makes the next. */
export function sendReceiptInBackground(context, orderId) {
  claimAndSendReceipt(context, orderId).catch((error) => {
    context.logger.warn({ err: error, orderId }, 'Receipt failed and will be retried');
  });
}

export function sendDueReceipts(context) {
  return processDueRows(context, RECEIPT_QUEUE, sendReceipt);
}

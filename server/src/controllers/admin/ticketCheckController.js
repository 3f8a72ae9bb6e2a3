import { ticketCheckFormSchema } from '@perron/rules/backOffice';
import { checkTicket } from '../../services/backOffice/records.js';
import { sendPage } from './pages.js';

export async function showTicketCheck(req, res) {
  await sendPage(req, res, 'ticketCheck');
}

export async function submitTicketCheck(req, res) {
  const { payload } = ticketCheckFormSchema.parse(req.body);
  const result = await checkTicket(req.context, req.agent, payload);
  // The field is cleared for the next scan.
  await sendPage(req, res, 'ticketCheck', { result, values: {} });
}

import { createHolidayFormSchema } from '@perron/rules/backOffice';
import { addHoliday, removeHoliday } from '../../services/backOffice/holidays.js';
import { getSupportSchedule } from '../../services/support/hours.js';
import { sendPage } from './pages.js';

function parseHolidayDate(req) {
  return createHolidayFormSchema(req.context.clock.now()).parse(req.body).date;
}

export async function showHours(req, res) {
  await sendPage(req, res, 'hours', await getSupportSchedule(req.context));
}

export async function submitHoliday(req, res) {
  await addHoliday(req.context, req.agent, parseHolidayDate(req));
  res.redirect(303, '/admin/hours?done=holiday_added');
}

export async function submitHolidayRemoval(req, res) {
  await removeHoliday(req.context, req.agent, parseHolidayDate(req));
  res.redirect(303, '/admin/hours?done=holiday_removed');
}

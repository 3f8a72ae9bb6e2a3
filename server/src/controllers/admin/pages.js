import { renderTemplate } from '@perron/backoffice/templates';
import { getLanguage } from '@perron/locales/languages';
import { getDutchDate } from '@perron/rules/dutchTime';
import { z, ZodError } from 'zod';
import { ApiError } from '../../ApiError.js';
import { createCsrfToken } from '../../middlewares/adminSecurity.js';
import { toApiError } from '../../middlewares/handleErrors.js';
import { getQueueSizes } from '../../services/backOffice/queues.js';
import { getFormatters } from '../../services/translation.js';

const formatters = getFormatters('en');

/** Formats `instant` as "Today, 09:24", or with its full date if it is in another year. */
function formatDateTime(instant, now) {
  const date = getDutchDate(instant);
  const isCurrentYear = date.slice(0, 4) === getDutchDate(now).slice(0, 4);
  const day = isCurrentYear
    ? formatters.formatDay(instant, now)
    : formatters.formatCalendarDate(date);
  return `${day}, ${formatters.formatTime(instant)}`;
}

/** Sends the template `pages/<name>`, rendered with `data` and what every page needs. */
export async function sendPage(req, res, name, data) {
  const html = renderTemplate(`/pages/${name}`, {
    ...formatters,
    formatDateTime: (instant) => formatDateTime(instant, req.context.clock.now()),
    getLanguage,
    agent: req.agent,
    queueSizes: req.agent && (await getQueueSizes(req.context)),
    csrfToken: createCsrfToken(req, res),
    completedAction: req.query.done,
    values: req.body ?? {},
    fieldErrors: {},
    ...res.locals,
    ...data,
  });
  res.send(html);
}

/** Stores the error of a refused form and continues to the handler that shows the form again. */
export function captureFormError(error, _req, res, next) {
  if (error instanceof ZodError) {
    res.status(400).locals.fieldErrors = z.flattenError(error).fieldErrors;
    next();
  } else if (error instanceof ApiError && error.code !== 'not_found') {
    res.status(error.status).locals.errorCode = error.code;
    next();
  } else {
    next(error);
  }
}

// The error page needs no database, so it also renders during an outage.
export function sendErrorPage(error, req, res, _next) {
  const { status, code } =
    error.code === 'EBADCSRFTOKEN' ? new ApiError('forbidden') : toApiError(error);
  if (status >= 500) req.context.logger.error({ err: error }, 'Back office request failed');
  res.status(status).send(renderTemplate('/pages/error', { code }));
}

import cookieParser from 'cookie-parser';
import { doubleCsrf } from 'csrf-csrf';
import { contentSecurityPolicy } from 'helmet';
import { findAgentByToken } from '../services/backOffice/agentSessions.js';
import { createKeyedHash } from '../services/hashing.js';

export const SESSION_COOKIE = 'perron_agent';

export function getCookieOptions(req) {
  const secure = req.context.settings.publicUrl.startsWith('https:');
  return { path: '/admin', httpOnly: true, sameSite: 'strict', secure };
}

const setContentSecurityPolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // qr-scanner starts its decoder from a blob URL.
    workerSrc: ['blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
});

function disableCaching(_req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

// cookie-parser turns a value that starts with "j:" into JSON, and every reader expects a string.
function dropJsonCookies(req, _res, next) {
  const entries = Object.entries(req.cookies).filter(([, value]) => typeof value === 'string');
  req.cookies = Object.fromEntries(entries);
  next();
}

async function identifyAgent(req, _res, next) {
  const token = req.cookies[SESSION_COOKIE];
  req.agent = token ? await findAgentByToken(req.context, token) : null;
  next();
}

const { doubleCsrfProtection, generateCsrfToken } = doubleCsrf({
  getSecret: (req) => createKeyedHash(req.context, ['csrf']),
  getSessionIdentifier: (req) => req.cookies[SESSION_COOKIE] ?? '',
  getCsrfTokenFromRequest: (req) => req.body?.csrfToken,
  cookieName: 'perron_csrf',
});

export function createCsrfToken(req, res) {
  return generateCsrfToken(req, res, { cookieOptions: getCookieOptions(req) });
}

export const secureAdminRequest = [
  setContentSecurityPolicy,
  disableCaching,
  cookieParser(),
  dropJsonCookies,
  identifyAgent,
  doubleCsrfProtection,
];

export function requireAgent(req, res, next) {
  if (req.agent) next();
  else res.redirect(303, '/admin/sign-in');
}

import { randomBytes } from 'node:crypto';

export function createId() {
  return `P${randomBytes(8).toString('hex').toUpperCase()}`;
}

export function createLink(rel, path) {
  return { rel, method: 'GET', href: `https://paypal.example${path}` };
}

export function createRefusal(issue) {
  return { status: 422, body: { name: 'UNPROCESSABLE_ENTITY', details: [{ issue }] } };
}

export const NOT_FOUND = { status: 404, body: { name: 'RESOURCE_NOT_FOUND' } };
export const SERVER_ERROR = { status: 500, body: { name: 'INTERNAL_SERVER_ERROR' } };
export const CARD_DETAILS = { brand: 'VISA', last_digits: '1111' };

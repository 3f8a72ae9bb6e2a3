import express from 'express';
import { ApiError } from '../ApiError.js';

const MAX_BODY_SIZE = '64kb';
const MAX_NESTING_DEPTH = 12;

/** PostgreSQL stores neither NUL characters nor unpaired surrogates. */
function isStorable(value, depth) {
  if (typeof value === 'string') return !value.includes('\0') && value.isWellFormed();
  if (value === null || typeof value !== 'object') return true;
  if (depth > MAX_NESTING_DEPTH) return false;
  return Object.entries(value).every(
    ([key, child]) => isStorable(key, depth) && isStorable(child, depth + 1),
  );
}

function rejectUnstorableInput(req, _res, next) {
  if (req.url.includes('%00') || !isStorable(req.body, 1)) throw new ApiError('invalid_request');
  next();
}

/** Webhook verification needs the bytes as they were sent. */
function keepRawBody(req, _res, buffer) {
  req.rawBody = buffer;
}

export const parseInput = [
  express.json({ limit: MAX_BODY_SIZE, verify: keepRawBody }),
  express.urlencoded({ limit: MAX_BODY_SIZE }),
  rejectUnstorableInput,
];

import { ApiError } from '@perron/server/ApiError';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** The mailbox shows sign-in codes. The Host check stops pages that rebind their DNS name. */
export function requireLoopback(req, _res, next) {
  const isLoopback =
    LOOPBACK_ADDRESSES.includes(req.socket.remoteAddress) &&
    LOOPBACK_HOSTNAMES.includes(req.hostname);
  if (!isLoopback) throw new ApiError('not_found');
  next();
}

import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber has a whole /64 network, so a limit on one of its addresses would be none. */
function getClientAddress(ip) {
  if (!ipaddr.isValid(ip)) return String(ip);
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return new ipaddr.IPv6(address.parts.fill(0, 4)).toString();
}

/** Sets `req.clientAddress`, the key of every limit per client. */
export function identifyClient(req, _res, next) {
  req.clientAddress = getClientAddress(req.ip);
  next();
}

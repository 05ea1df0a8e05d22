import ipaddr from 'ipaddr.js';

/**
 * The address that limits apply to. Google's front end appends the peer to `X-Forwarded-For`, and
 * earlier entries are whatever the client sent. An IPv6 client controls its whole /64 network.
 */
export function getClientAddress(forwardedFor: string | undefined): string {
  const peer = forwardedFor?.split(',').at(-1)?.trim() ?? '';
  if (!ipaddr.isValid(peer)) return 'unknown';
  const address = ipaddr.process(peer);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${peer}/64`).toString();
}

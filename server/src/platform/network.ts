import ipaddr from 'ipaddr.js';

/** What counts as one caller: an IPv4 address, or the /56 of IPv6 addresses that one customer can hold. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 7).join('.');
}

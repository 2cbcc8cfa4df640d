import type { IncomingMessage } from "node:http";
import ipaddr from "ipaddr.js";
import proxyaddr from "proxy-addr";

const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Returns the key of the limits by IP: an IPv4 address, or the /64 prefix that one IPv6 subscriber
 * controls. Only the last `trustedProxyCount` entries of X-Forwarded-For are read.
 */
export function getClientNetwork(request: IncomingMessage, trustedProxyCount: number): string {
  const address = proxyaddr(request, (_address, hopIndex) => hopIndex < trustedProxyCount);
  if (!ipaddr.IPv6.isValid(address)) return address;

  const ipv6Address = ipaddr.IPv6.parse(address);
  if (ipv6Address.isIPv4MappedAddress()) return ipv6Address.toIPv4Address().toString();
  return ipv6Address.toNormalizedString().split(":", IPV6_PREFIX_GROUP_COUNT).join(":");
}

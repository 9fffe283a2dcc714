import type { IncomingMessage } from "node:http";
import ipaddr from "ipaddr.js";
import proxyAddress from "proxy-addr";
import type { Settings } from "../core/settings.ts";

/** Whom a request counts against. X-Forwarded-For is believed only as far as trusted proxies wrote it. */
export function clientAddress(request: IncomingMessage, { isTrustedProxy }: Settings): string {
  const given = proxyAddress(request, isTrustedProxy) ?? "";
  if (!ipaddr.isValid(given)) return request.socket.remoteAddress ?? "";
  const address = ipaddr.process(given);
  // One household or server has a whole /64 to choose from.
  return (
    address.kind() === "ipv6" ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`) : address
  ).toString();
}

import { BlockList, isIP } from "node:net";

const nearby = new BlockList();
for (const network of [
  "127.0.0.0/8",
  "10.0.0.0/8",
  "172.16.0.0/12",
  "192.168.0.0/16",
  "100.64.0.0/10",
  "::1/128",
  "fc00::/7",
]) {
  const [address = "", prefix] = network.split("/");
  nearby.addSubnet(address, Number(prefix), isIP(address) === 6 ? "ipv6" : "ipv4");
}

/** Plain HTTP is for this machine, or for trying the phone app on a private network. */
export function isSafePublicUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  const host = hostname.replace(/^\[|\]$/g, "");
  if (protocol === "https:" || /(^|\.)(localhost|local)$/.test(host)) return true;
  return isIP(host) !== 0 && nearby.check(host, isIP(host) === 6 ? "ipv6" : "ipv4");
}

import ipaddr from "ipaddr.js";

const NEARBY = ["loopback", "private", "carrierGradeNat", "uniqueLocal"];

/** Plain HTTP is for this machine, or for trying the phone app on a private network. */
export function isSafePublicUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  const host = hostname.replace(/^\[|\]$/g, "");
  if (protocol === "https:" || /(^|\.)(localhost|local)$/.test(host)) return true;
  return ipaddr.isValid(host) && NEARBY.includes(ipaddr.process(host).range());
}

import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { compile } from 'proxy-addr';

/** Some proxies write `203.0.113.7:51234` or `[2001:db8::7]:51234`. */
const withoutPort = (address: string) =>
  ipaddr.isValid(address) ? address : address.replace(/^\[|\]?(:\d+)?$/g, '');

/** Express's `trust proxy`, for addresses and ranges. */
export function trusting(proxies: string[]) {
  const isTrusted = compile(proxies);
  return (address = '', hop: number) => isTrusted(withoutPort(address), hop);
}

/** Whom a rate limit counts: an IPv4 address, or an IPv6 /64, since one subscriber holds all of that. */
export function callerOf({ ip = '' }: Request): string {
  const address = withoutPort(ip);
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, 8).join();
}

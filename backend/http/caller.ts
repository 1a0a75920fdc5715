import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Whom a rate limit counts: an IPv4 address, or an IPv6 /64, since one subscriber holds all of that. */
export function callerOf({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join();
}

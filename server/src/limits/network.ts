import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Services } from '../services';

/** A key for the caller's network. One IPv6 customer holds a whole /64. */
export function networkKey({ keyedHash }: Pick<Services, 'keyedHash'>, { ip }: FastifyRequest): string {
  const address = ipaddr.isValid(ip) ? ipaddr.process(ip) : undefined;
  return keyedHash(
    address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : String(address ?? ip),
  );
}

import {createParamDecorator} from '@nestjs/common';
import ipaddr from 'ipaddr.js';
import {requestOf} from './access.ts';

/** One IPv6 customer has a whole /64, and could otherwise take a new address for each try. */
const networkOf = (address: string): string => {
  if (!ipaddr.IPv6.isValid(address)) {
    return address;
  }
  const ipv6 = ipaddr.IPv6.parse(address);
  return ipv6.isIPv4MappedAddress()
    ? ipv6.toIPv4Address().toString()
    : ipv6.parts.slice(0, 4).join(':');
};

/** Where the request came from, as limits by address count it. */
export const ClientAddress = createParamDecorator((_: unknown, context) =>
  networkOf(requestOf(context).ip),
);

// Who may reach a server that isn't in production. Such a server grants credits for free, so it must not be
// reachable from outside: not through a proxy or tunnel, and not from a web page that points its own name here.
import type { FastifyRequest } from 'fastify';
import { BlockList, isIP } from 'node:net';

import type { Mode } from '../config';
import { Refusal } from './errors';

const PROXY_HEADERS = ['forwarded', 'via', 'x-forwarded-for', 'x-forwarded-host', 'x-forwarded-proto', 'x-real-ip'];
const LOOPBACK = ['127.0.0.0/8', '::1/128'];
const PRIVATE = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', 'fc00::/7'];

const familyOf = (address: string) => (isIP(address) === 6 ? 'ipv6' : 'ipv4');

function networks(ranges: string[]) {
    const list = new BlockList();
    for (const [address, bits] of ranges.map((range) => range.split('/'))) {
        list.addSubnet(address, Number(bits), familyOf(address));
    }
    return (address: string) => list.check(address, familyOf(address));
}

export const hostFor = (mode: Mode) => (mode === 'local' ? '127.0.0.1' : '0.0.0.0');

export function nearbyOnly(mode: Exclude<Mode, 'production'>) {
    const isNearby = networks(mode === 'local' ? LOOPBACK : [...LOOPBACK, ...PRIVATE]);
    const isOwnName = (name: string) =>
        name === 'localhost' || isIP(name.replace(/^\[|\]$/g, '')) > 0 || (mode === 'lan' && name.endsWith('.local'));
    const reach = mode === 'local' ? 'the computer it runs on' : 'its own network';

    return async (request: FastifyRequest) => {
        const proxied = PROXY_HEADERS.some((name) => name in request.headers);
        if (proxied || !isNearby(request.ip ?? '') || !isOwnName(request.hostname.toLowerCase())) {
            throw new Refusal(403, 'local_only', `This server only answers direct requests from ${reach}.`);
        }
    };
}

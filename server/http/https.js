import {BlockList, isIP} from 'node:net';

const familyOf = address => (isIP(address) === 6 ? 'ipv6' : 'ipv4');

/** A test of whether an address is one of TRUST_PROXY's. Throws if the setting is malformed. */
export function proxyTest({TRUST_PROXY}) {
  const proxies = new BlockList();
  for (const range of TRUST_PROXY ? TRUST_PROXY.split(',') : []) {
    const [address, bits] = range.trim().split('/');
    if (bits === undefined) proxies.addAddress(address, familyOf(address));
    else proxies.addSubnet(address, parseInt(bits, 10), familyOf(address));
  }
  return (address = '') => proxies.check(address, familyOf(address));
}

/**
 * A test of whether a raw request travelled over TLS. With no proxy there is nothing
 * to test: the listener itself speaks only TLS.
 */
export function secureTest(settings) {
  const isProxy = proxyTest(settings);
  return ({socket, headers}) =>
    !settings.TRUST_PROXY ||
    Boolean(socket.encrypted) ||
    (isProxy(socket.remoteAddress) &&
      /(^|,) *https$/i.test(headers['x-forwarded-proto']));
}

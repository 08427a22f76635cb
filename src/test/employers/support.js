/** The address of a world's server as a person would be given it. */
export const secureUrl = world => world.url.replace('http:', 'https:');

/**
 * Lets a phone reach the test servers, which have no certificate, by their https addresses. Gives
 * the list of what it sends. `trouble[url]` answers in a server's place.
 */
export function wireUp({network}, trouble = {}) {
  const sent = [];
  const {fetch} = network;
  network.fetch = (address, init) => {
    const {origin, pathname} = new URL(address);
    const token = init.headers.Authorization?.replace('Bearer ', '');
    sent.push({url: origin, path: pathname, token});
    return trouble[origin]
      ? trouble[origin](init)
      : fetch(address.replace('https:', 'http:'), init);
  };
  return sent;
}

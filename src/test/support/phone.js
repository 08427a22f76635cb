import {createHeadlessPhone} from '../../../dev/device/headless';
import {sitesOf} from '../../../dev/device/sites';

/** A headless phone on `world`'s time, with `as` signed in if given. */
export async function createPhone(
  world,
  {as, controls: initial = {}, device: replaced, ...locale} = {},
) {
  const requests = [];
  let interceptor = null;
  const now = () => Date.parse(world.now());
  const bootedAt = now();

  const {device, controls, ...seen} = createHeadlessPhone({
    ...locale,
    clock: {now, uptime: () => now() - bootedAt},
    findSites: userId => sitesOf(world.store, userId),
    async fetch(url, init) {
      const call = {method: init?.method ?? 'GET', path: new URL(url).pathname};
      const send = () => fetch(url, init);
      requests.push(`${call.method} ${call.path}`);
      return interceptor ? interceptor({...init, ...call}, send) : send();
    },
  });
  controls.set(initial);
  if (as) {
    await device.keychain.write({userId: as.id, token: as.token});
  }

  return {
    ...seen,
    device: Object.assign(device, replaced),
    requests,
    set: async changes => controls.set(changes),
    goOffline: async () => controls.set({offline: true}),
    goOnline: async () => controls.set({offline: false}),

    /** `handler({method, path, signal}, send)` answers each request, until it is replaced or null. */
    intercept(handler) {
      interceptor = handler;
    },
  };
}

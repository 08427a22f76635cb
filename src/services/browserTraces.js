import {selectOffline} from '@redux/selectors';
import {watch} from '@redux/watch';
import {UNSENT} from './employers/belongings';
import {openDisk} from './punches/disk';

const RECEIPT = /^receipts\//;

/**
 * A computer may be shared, so signing out of a browser leaves only receipts and unsent punches.
 * What is private in those is sealed under a key that goes too, and that their owner's next sign-in
 * brings back. A punch's time stays outside the seal, so that losing the key costs no pay.
 */
export function createBrowserTraces({store, api, device, services}) {
  const {page, storage, keychain, cipher} = device;
  if (!page) return {};
  const storageKey = async () => (await keychain.read()).storageKey;

  /** An earlier release's sign-in came with no key. */
  async function fetchMissingKey() {
    const credentials = await keychain.read();
    if (!credentials || credentials.storageKey) return;
    const {token} = credentials;
    const answer = await api.requestWith(token, {path: '/me/storage-key'});
    if (services.session.token() === token)
      await keychain.write({...credentials, ...answer});
  }
  const tryForKey = () => fetchMissingKey().catch(() => {});
  watch(store, selectOffline, offline => !offline && tryForKey());

  async function seal(disk, item) {
    const {fix, distanceM, tries, note, ...rest} = item;
    if (!item.sealed) {
      const stills =
        (item.selfie && (await disk.findSelfie(item.clientId))) || [];
      const secrets = {fix, distanceM, tries, note, stills};
      const sealed = await cipher.seal(secrets, await storageKey());
      await disk.writeItem({...rest, selfie: false, sealed});
    }
    // One that is still sealed has stills too, if opening it was cut short.
    await disk.removeSelfie(item.clientId);
  }

  async function unseal(disk, {sealed, ...item}) {
    if (!sealed) return;
    const opened = await cipher
      .unseal(sealed, await storageKey())
      .catch(() => null);
    // The key of an earlier address sealed it, so the queue has the server open it.
    if (!opened) return;
    const {stills, ...secrets} = opened;
    await disk.keepSelfie(item.clientId, stills);
    await disk.writeItem({...item, ...secrets, selfie: stills.length > 0});
  }

  async function changeEach(userId, change) {
    const disk = openDisk(device, userId);
    for (const item of (await disk.load()).items) {
      await change(disk, item);
    }
  }

  return {
    start(userId) {
      tryForKey();
      // A browser that can't write must still open.
      return changeEach(userId, unseal).catch(() => {});
    },

    async signOut(userId, {byChoice}) {
      const stays = key => UNSENT.test(key) || RECEIPT.test(key);
      const keys = await storage.getAllKeys();
      await storage.removeMany(keys.filter(key => !stays(key)));
      if (byChoice) page.forgetAddress();
      // With no key yet, the punches must still arrive whole.
      if (await storageKey()) await changeEach(userId, seal);
    },
  };
}

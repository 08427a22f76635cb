import {Refusal} from '@punchwell/rules/refusal';
import {PRIVACY_TAGS} from '@redux/endpoints/privacy';
import {selectLanguage, selectOffline} from '@redux/selectors';
import {serverApi} from '@redux/serverApi';
import {accountDeleted} from '@redux/slices/privacy';

// A month of selfies on one bar of signal.
const DOWNLOAD_MS = 120000;

/** Throws on a download that was cut short on its way. */
const wholeJson = text => JSON.parse(text) && text;

/** A person's copy and their erasures, with whatever each needs done on this phone. */
export function createPrivacy({store, api, device, services}) {
  function refuseOffline() {
    if (selectOffline(store.getState())) {
      throw new Refusal('deletion_offline');
    }
  }

  const pageUrl = path =>
    api.locate(`${path}?lang=${selectLanguage(store.getState())}`).url;

  return {
    noticeUrl: () => pageUrl('/privacy'),
    dataPageUrl: () => pageUrl('/delete-my-data'),

    async download() {
      const call = {
        path: '/me/export',
        read: wholeJson,
        timeoutMs: DOWNLOAD_MS,
      };
      await device.share.file({
        name: 'punchwell-data.json',
        type: 'application/json',
        content: await api.request(call),
      });
    },

    /** Erases `face` data or `location` history, and answers with the receipt. */
    async erase(scope) {
      const {punches, sync, cache} = services;
      refuseOffline();
      // Waiting punches are checked while their selfies and positions still exist.
      await punches.sendNow();
      const call = {method: 'POST', path: '/deletion-requests', body: {scope}};
      const receipt = await api.request(call);
      await Promise.allSettled([
        scope === 'face' ? punches.eraseSelfies() : punches.erasePositions(),
        device.share.clear(),
        sync.now().then(cache.flush),
      ]);
      store.dispatch(serverApi.util.invalidateTags(PRIVACY_TAGS));
      return receipt;
    },

    /** Sends waiting punches first, and stops if any is left, unless told to `loseUnsent`. */
    async deleteAccount({keepOrganisation, loseUnsent}) {
      refuseOffline();
      const {left} = await services.punches.sendEverything();
      refuseOffline();
      if (left > 0 && !loseUnsent) {
        throw new Refusal('punches_unsent');
      }
      const call = {method: 'DELETE', path: '/me', params: {keepOrganisation}};
      await services.session.forgetAccount(async () =>
        store.dispatch(accountDeleted(await api.request(call))),
      );
    },

    // A shared copy may hold what has since been erased, and a crash can leave a photo behind.
    start: () =>
      Promise.allSettled([device.share.clear(), device.photos.clearCache()]),
  };
}

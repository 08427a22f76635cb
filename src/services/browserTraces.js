import {UNSENT} from './employers/belongings';

const RECEIPT = /^receipts\//;

/** A computer may be shared, so signing out of a browser leaves nothing but unsent punches. */
export function createBrowserTraces({device: {page, storage}}) {
  return {
    async signOut(userId, {byChoice}) {
      if (!page) return;
      // A restore ends the sessions that it has lost, and then needs these receipts back.
      const stays = key => UNSENT.test(key) || (!byChoice && RECEIPT.test(key));
      const keys = await storage.getAllKeys();
      await storage.removeMany(keys.filter(key => !stays(key)));
      if (byChoice) page.forgetAddress();
    },
  };
}

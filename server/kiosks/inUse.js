/** Whether any organisation here has made a kiosk. Until then, nothing public speaks of one. */
export const hasAnyKiosk = async ({store}) =>
  (await store.count('orgs', {usesKiosks: true})) > 0;

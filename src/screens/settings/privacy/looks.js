export const SCOPE_ICONS = {
  face: 'face-recognition',
  location: 'map-marker-remove-outline',
  account: 'account-remove-outline',
};

/** How a request stands, as `{icon, tone, title, text}`. */
export function verdictOf(t, {status, scope, source, withOrg}, context) {
  return status === 'completed'
    ? {
        icon: 'check-bold',
        tone: 'green',
        title: t(`privacy.erasures.${withOrg ? 'organisation' : scope}.done`),
        text: t(
          `privacy.receipt.${source === 'retention' ? 'automatic' : 'mailed'}`,
          {context},
        ),
      }
    : {
        icon: 'timer-sand',
        tone: 'yellow',
        title: t('privacy.receipt.pendingTitle'),
        text: t('privacy.receipt.pending', {context}),
      };
}

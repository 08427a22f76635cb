const REFUSALS = {
  denied: 'blocked',
  restricted: 'unavailable',
  approximate: 'approximate',
};

const statusOf = (kind, {camera, position}) =>
  REFUSALS[kind === 'camera' ? camera : position] ?? 'granted';

/** Whether a change of the controls is one that a person makes in the phone's settings. */
export const changesPermission = (after, before) =>
  ['camera', 'location'].some(
    kind => statusOf(kind, after) !== statusOf(kind, before),
  );

/** Grants whatever the controls don't deny, without a prompt. */
export function createPermissions({controls, onOpenSettings}) {
  const check = async kind => statusOf(kind, controls.get());
  return {
    check,
    request: check,
    openSettings: async (page = 'application') => onOpenSettings(page),
  };
}

import {changesPermission} from './permissions.js';

/** Follows the `background` control. A change of permission is a trip to the settings and back. */
export function createAppState(controls) {
  return {
    subscribe(listener) {
      listener(!controls.get().background);
      return controls.subscribe((after, before) => {
        if (after.background !== before.background) {
          listener(!after.background);
        } else if (!after.background && changesPermission(after, before)) {
          listener(false);
          listener(true);
        }
      });
    },
  };
}

import {OWN_FIELDS} from '../http/shapes.js';

/** A person as `viewer` may see them: only they see their own settings. */
export function presentUser(user, viewer) {
  if (user.id === viewer.id) return user;
  const shown = {...user};
  for (const field of Object.keys(OWN_FIELDS)) shown[field] = undefined;
  return shown;
}

import {saveEntry} from '../../record/saveEntry.js';

/** Records an entry for a person without going through the clock. */
export const addEntry = (server, {id, orgId, siteIds}, fields, raise) =>
  server.ctx.write(orgId, w =>
    saveEntry(
      w,
      null,
      {userId: id, siteId: siteIds[0], ...fields},
      {actorId: id, raise},
    ),
  );

import {DAY_MS, HOUR_MS, addMs} from '@punchwell/rules/calendar';
import {LAYOUTS} from '../../../record/csvLayouts.js';
import {addEntry} from '../../support/entries.js';
import {DECIDE, HANDLE, OWNER_ONLY, SEE_HOURS} from '../outcomes.js';
import {
  about,
  addCorrection,
  addFlaggedEntry,
  addRecords,
  rangeCases,
  rangeOf,
} from '../records.js';

const reason = 'Checked the rota';
const IN_ENTRY = {carries: ['position', 'faceScore']};

const csvCases = layout =>
  rangeCases(
    `/timesheets.csv?layout=${layout}&`,
    addRecords,
    SEE_HOURS,
    ({userId}) => ({shows: userId}),
  ).map(each => ({...each, title: `with the ${layout} ${each.title}`}));

async function addMissedMeal({person}, server) {
  await server.ctx.store.update('users', {id: person.id}, {ruleSet: 'us-ca'});
  const clockIn = addMs(server.clock.now(), -2 * DAY_MS);
  return addEntry(server, person, {
    clockIn,
    clockOut: addMs(clockIn, 6 * HOUR_MS),
  });
}

export default {
  'GET /entries': rangeCases(
    '/entries?',
    addFlaggedEntry,
    SEE_HOURS,
    () => IN_ENTRY,
  ),
  'GET /corrections': rangeCases('/corrections?', addCorrection, SEE_HOURS),
  'GET /timesheets.csv': Object.keys(LAYOUTS).flatMap(csvCases),
  'GET /timesheets/outstanding': about(
    addFlaggedEntry,
    SEE_HOURS,
    ({userId}, team, server) => ({
      path: `/timesheets/outstanding?${rangeOf(server)}&userId=${userId}`,
      shows: '"flagged":1,',
    }),
  ),

  'GET /entries/:id': about(addFlaggedEntry, SEE_HOURS, ({id}) => ({
    path: `/entries/${id}`,
    ...IN_ENTRY,
  })),
  'PATCH /entries/:id': about(addFlaggedEntry, HANDLE, ({id}) => ({
    path: `/entries/${id}`,
    body: {standing: 'void', reason},
  })),
  'POST /entries/accept': about(addFlaggedEntry, DECIDE, ({id}) => ({
    body: {ids: [id]},
  })),
  'PUT /entries/:id/meal-decision': about(addMissedMeal, DECIDE, ({id}) => ({
    path: `/entries/${id}/meal-decision`,
    body: {choice: 'pay'},
  })),
  'POST /people/:id/entries': {
    outcomes: HANDLE,
    arrange: ({person}, {clock}) => ({
      path: `/people/${person.id}/entries`,
      body: {siteId: person.siteIds[0], clockIn: clock.now(), reason},
    }),
  },

  'POST /corrections': about(addFlaggedEntry, OWNER_ONLY, ({id, clockIn}) => ({
    body: {entryId: id, proposedIn: addMs(clockIn, -HOUR_MS), note: 'Early'},
  })),
  'PATCH /corrections/:id': ['approved', 'rejected'].map(status => ({
    title: status,
    ...about(addCorrection, DECIDE, ({id}) => ({
      path: `/corrections/${id}`,
      body: {status, reason},
    })),
  })),
  'POST /corrections/:id/withdraw': about(
    addCorrection,
    OWNER_ONLY,
    ({id}) => ({path: `/corrections/${id}/withdraw`}),
  ),
};

import {form, newEmail} from '../../support/index.js';
import {MANAGERS_ONLY, SEE_HOURS, SHARED, namingNobody} from '../outcomes.js';
import {about, addRecords} from '../records.js';

export default {
  'GET /people': {
    outcomes: namingNobody({...SEE_HOURS, employee: MANAGERS_ONLY.employee}),
    arrange: ({person}) => ({shows: person.id}),
  },
  'POST /people': {
    outcomes: {...MANAGERS_ONLY, outsider: {employee: 'site_unknown'}},
    arrange: ({site}) => ({
      body: {name: 'Luis', email: newEmail(), siteIds: [site.id]},
    }),
  },
  'POST /people/import': {
    outcomes: {...MANAGERS_ONLY, outsider: {employee: 'site_unknown'}},
    arrange: ({site}) => ({
      body: form({text: `Name,Email\nLuis,${newEmail()}`, siteIds: site.id}),
    }),
  },
  'PATCH /people/:id': {
    outcomes: MANAGERS_ONLY,
    arrange: ({person}) => ({
      path: `/people/${person.id}`,
      body: {role: person.role === 'manager' ? 'employee' : 'manager'},
    }),
  },
  'POST /invitations': {
    outcomes: MANAGERS_ONLY,
    arrange: ({person}) => ({body: {userId: person.id}}),
  },
  'GET /join': {public: true},
  'GET /join/poster': {outcomes: namingNobody(MANAGERS_ONLY)},
  'GET /sites': {outcomes: SHARED, arrange: ({site}) => ({shows: site.id})},
  'POST /sites': {
    outcomes: namingNobody(MANAGERS_ONLY),
    arrange: ({org}) => ({
      body: {orgId: org.id, name: 'Depot', lat: 1, lng: 2, radiusM: 50},
    }),
  },
  'PATCH /sites/:id': {
    outcomes: MANAGERS_ONLY,
    arrange: ({site}) => ({path: `/sites/${site.id}`, body: {name: 'Depot'}}),
  },
  'GET /sync': about(addRecords, namingNobody(SEE_HOURS), () => ({
    carries: ['position', 'faceScore', 'leaveNote'],
  })),
};

import {ok} from '../../support/index.js';
import {MANAGERS_ONLY, OWN, YES, namingNobody} from '../outcomes.js';
import {addRecords} from '../records.js';

const STEPS = [
  'code',
  'verify',
  'kiosk',
  'choices',
  'download',
  'confirm',
  'erase',
  'finish',
];

const PAGES = [
  'GET /app',
  'GET /app/*',
  'GET /privacy',
  'GET /fonts/:name',
  'GET /delete-my-data',
  'GET /delete-my-data/:step',
  ...STEPS.map(step => `POST /delete-my-data/${step}`),
];

async function withPastRequest({person}) {
  const {id} = await ok(person.post('/deletion-requests', {scope: 'location'}));
  return {shows: id};
}

export default {
  ...Object.fromEntries(PAGES.map(page => [page, {public: true}])),
  'GET /me/data': {outcomes: OWN, arrange: withPastRequest},
  'GET /me/export': {
    outcomes: OWN,
    async arrange(team, server) {
      await addRecords(team, server);
      return {carries: ['position', 'faceScore', 'leaveNote']};
    },
  },
  'GET /deletion-requests': {
    outcomes: namingNobody(MANAGERS_ONLY),
    arrange: withPastRequest,
  },
  'POST /deletion-requests': {
    outcomes: OWN,
    async arrange(team, server) {
      await addRecords(team, server);
      return {body: {scope: 'location', userId: team.person.id}};
    },
  },
  'DELETE /me': {outcomes: OWN},
  'DELETE /people/:id': {
    outcomes: {
      ...MANAGERS_ONLY,
      manager: {self: 'person_active', employee: YES},
    },
    async arrange({manager, person, isSelf}) {
      const path = `/people/${person.id}`;
      if (!isSelf) await ok(manager.patch(path, {active: false}));
      return {path};
    },
  },
};

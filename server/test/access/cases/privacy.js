import {ok} from '../../support/index.js';

const STEPS = [
  'code',
  'verify',
  'choices',
  'download',
  'confirm',
  'erase',
  'finish',
];

const PAGES = [
  'GET /privacy',
  'GET /fonts/:name',
  'GET /delete-my-data',
  'GET /delete-my-data/:step',
  ...STEPS.map(step => `POST /delete-my-data/${step}`),
];

async function withPastRequest({employee}) {
  await ok(employee.post('/deletion-requests', {scope: 'location'}));
  return {};
}

export default {
  ...Object.fromEntries(PAGES.map(page => [page, {public: true}])),
  'GET /me/data': {own: true, arrange: withPastRequest},
  'GET /me/export': {own: true, arrange: withPastRequest},
  'GET /deletion-requests': {own: true, arrange: withPastRequest},
  'POST /deletion-requests': {
    own: true,
    arrange: () => ({body: {scope: 'face'}}),
  },
  'DELETE /me': {own: true},
  'DELETE /people/:id': {
    async arrange({manager, addPerson}) {
      const path = `/people/${(await addPerson()).id}`;
      await ok(manager.patch(path, {active: false}));
      return {path};
    },
  },
};

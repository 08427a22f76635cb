import {OWN_PIN, addTablet} from '../../kiosks/support.js';
import {ok} from '../../support/index.js';
import {MANAGERS_ONLY, OWN, namingNobody} from '../outcomes.js';

const FOR_TABLETS = [
  'GET /kiosk',
  'PUT /kiosk/status',
  'POST /kiosk/visits',
  'DELETE /kiosk/visit',
  'POST /kiosk/selfie',
  'POST /kiosk/punches',
  'POST /kiosk/punches/missing',
  'POST /kiosk/punches/recover',
];

const newKiosk = ({site}) => ({siteId: site.id, name: 'Front door'});
const addKiosk = team => ok(team.manager.post('/kiosks', newKiosk(team)));

export default {
  ...Object.fromEntries(FOR_TABLETS.map(name => [name, {kiosk: true}])),
  'POST /kiosks/pair': {public: true},
  'GET /kiosks': {
    outcomes: namingNobody(MANAGERS_ONLY),
    arrange: async team => ({shows: (await addKiosk(team)).id}),
  },
  'POST /kiosks': {
    outcomes: {...MANAGERS_ONLY, outsider: {employee: 'site_unknown'}},
    arrange: team => ({body: newKiosk(team)}),
  },
  'POST /kiosks/:id/code': {
    outcomes: MANAGERS_ONLY,
    arrange: async team => ({
      path: `/kiosks/${(await addKiosk(team)).id}/code`,
    }),
  },
  'DELETE /kiosks/:id': {
    outcomes: MANAGERS_ONLY,
    arrange: async (team, server) => ({
      path: `/kiosks/${(await addTablet(server, team)).id}`,
    }),
  },
  'POST /people/:id/pin': {
    outcomes: MANAGERS_ONLY,
    arrange: ({person}) => ({path: `/people/${person.id}/pin`}),
  },
  'PUT /me/pin': {outcomes: OWN, arrange: () => ({body: {pin: OWN_PIN}})},
  'POST /me/data-code': {
    outcomes: JSON.parse(JSON.stringify(OWN), (key, outcome) =>
      typeof outcome === 'string' ? 'has_email' : outcome,
    ),
  },
};

import {addDays} from '@punchwell/rules/calendar';
import {ok} from '../../support/index.js';
import {APART, OWN, PAYROLL, namingNobody} from '../outcomes.js';
import {addFlaggedEntry} from '../records.js';

const reason = 'Payroll hasn’t run';

/** The first period, which is open and has ended, with hours of the person's in it. */
async function openPeriod(team, server) {
  const {manager, org} = team;
  const payFrom = addDays(server.clock.now(), -8);
  const path = `/pay-periods/${payFrom}`;
  const {payEvery, closedThrough} = await server.store.get('orgs', {
    id: org.id,
  });
  if (!payEvery) {
    await ok(manager.patch('/org', {ruleSet: 'us', payEvery: 'week', payFrom}));
  }
  if (closedThrough) await ok(manager.post(`${path}/reopen`, {reason}));
  const {workDate: date, hours} = await addFlaggedEntry(team, server);
  const {version} = await ok(manager.get(path));
  return {
    path,
    closing: {version, despiteWarnings: true},
    figures: hours.map(line => ({date, ...line})),
  };
}

const inPeriod = (outcomes, request) => ({
  outcomes,
  arrange: async (team, server) =>
    request(await openPeriod(team, server), team),
});

// Another organisation's manager asks about their own period of these dates.
const OF_TEAM = {...PAYROLL, outsider: {employee: APART}};

export default {
  'GET /pay-periods': inPeriod(namingNobody(PAYROLL), () => ({shows: 'open'})),
  'GET /pay-periods/opening': inPeriod(OF_TEAM, () => ({
    path: '/pay-periods/opening?payFrom=2020-01-01',
    shows: 'regular',
  })),
  'GET /pay-periods/:from': inPeriod(OF_TEAM, ({path}, {person}) => ({
    path,
    shows: person.id,
  })),
  'GET /pay-periods/:from/file': inPeriod(OF_TEAM, ({path}) => ({
    path: `${path}/file`,
    shows: 'Last name',
  })),
  'GET /pay-periods/:from/file/check': inPeriod(
    OF_TEAM,
    ({path}, {person}) => ({
      path: `${path}/file/check?format=paychex`,
      shows: person.id,
    }),
  ),
  'GET /payroll-formats/:format': {
    outcomes: namingNobody(PAYROLL),
    arrange: () => ({path: '/payroll-formats/adp-run', shows: 'REG'}),
  },
  'PUT /payroll-formats/:format': {
    outcomes: namingNobody(PAYROLL),
    arrange: () => ({
      path: '/payroll-formats/adp-run',
      body: {codes: {regular: 'HRLY'}},
      shows: 'HRLY',
    }),
  },
  'POST /pay-periods/:from/close': inPeriod(OF_TEAM, ({path, closing}) => ({
    path: `${path}/close`,
    body: closing,
    shows: '"status":"closed"',
  })),
  'POST /pay-periods/:from/reopen': inPeriod(
    OF_TEAM,
    async ({path, closing}, {manager}) => {
      await ok(manager.post(`${path}/close`, closing));
      return {path: `${path}/reopen`, body: {reason}, shows: '"status":"open"'};
    },
  ),
  'POST /pay-periods/:from/confirm': inPeriod(
    OWN,
    ({path, figures}, {person}) => ({
      path: `${path}/confirm`,
      body: {userId: person.id, figures},
      shows: person.id,
    }),
  ),
};

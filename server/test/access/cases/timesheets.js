import {DAY_MS, HOUR_MS, addDays, addMs} from '@punchwell/rules/calendar';
import {ok} from '../../support/index.js';

const reason = 'Checked the rota';

/** An entry, a request of each kind and an export, all about the team's employee. */
async function records({manager, employee, site}, {clock}) {
  const clockIn = addMs(clock.now(), -2 * DAY_MS);
  const shift = {
    siteId: site.id,
    clockIn,
    clockOut: addMs(clockIn, HOUR_MS),
    reason,
  };
  const entry = await ok(manager.post(`/people/${employee.id}/entries`, shift));
  const missed = {proposedIn: addMs(clockIn, -HOUR_MS), note: 'No signal'};
  const date = addDays(entry.workDate, 1);
  const range = `from=${addDays(date, -2)}&to=${date}`;
  await ok(manager.get(`/timesheets.csv?${range}`));
  return {
    entry,
    range,
    correction: await ok(employee.post('/corrections', missed)),
    sickDay: await ok(employee.post('/sick-days', {date})),
    exported: (await ok(manager.get('/exports'))).exports[0],
  };
}

const given = request => ({
  arrange: async (team, server) =>
    request({...team, ...(await records(team, server))}),
});

const ofEveryone = path => ({
  own: true,
  ...given(({range}) => ({path: `${path}?${range}`})),
});

const ofEmployee = path =>
  given(({range, employee}) => ({
    path: `${path}?${range}&userId=${employee.id}`,
  }));

const approval = {status: 'approved'};

export default {
  'GET /entries': ofEveryone('/entries'),
  'GET /corrections': ofEveryone('/corrections'),
  'GET /sick-days': ofEmployee('/sick-days'),
  'GET /timesheets.csv': ofEveryone('/timesheets.csv'),
  'GET /timesheets/outstanding': ofEmployee('/timesheets/outstanding'),

  'GET /entries/:id': given(({entry}) => ({path: `/entries/${entry.id}`})),
  'PATCH /entries/:id': given(({entry}) => ({
    path: `/entries/${entry.id}`,
    body: {standing: 'void', reason},
  })),
  'POST /entries/accept': given(({entry}) => ({body: {ids: [entry.id]}})),
  'POST /people/:id/entries': given(({employee, entry}) => ({
    path: `/people/${employee.id}/entries`,
    body: {siteId: entry.siteId, clockIn: entry.clockOut, reason},
  })),

  'POST /corrections': given(({entry, correction}) => ({
    body: {entryId: entry.id, proposedIn: correction.proposedIn, note: 'Early'},
  })),
  'PATCH /corrections/:id': given(({correction}) => ({
    path: `/corrections/${correction.id}`,
    body: approval,
  })),
  'POST /corrections/:id/withdraw': given(({correction}) => ({
    path: `/corrections/${correction.id}/withdraw`,
  })),

  'POST /sick-days': {
    own: true,
    arrange: (team, {clock}) => ({body: {date: clock.now().slice(0, 10)}}),
  },
  'PATCH /sick-days/:id': given(({sickDay}) => ({
    path: `/sick-days/${sickDay.id}`,
    body: approval,
  })),
  'POST /sick-days/:id/withdraw': given(({sickDay}) => ({
    path: `/sick-days/${sickDay.id}/withdraw`,
  })),
  'POST /sick-days/:id/cancel': given(async ({manager, sickDay}) => {
    await ok(manager.patch(`/sick-days/${sickDay.id}`, approval));
    return {path: `/sick-days/${sickDay.id}/cancel`, body: {reason}};
  }),

  'GET /exports': {own: true, ...given(() => ({}))},
  'POST /exports': given(({exported, employee}) => ({
    body: {...exported, userId: employee.id},
  })),
  'GET /exports/:id': given(({exported}) => ({
    path: `/exports/${exported.id}`,
  })),
  'POST /exports/:id/settle': given(({exported}) => ({
    path: `/exports/${exported.id}/settle`,
    body: {asOf: exported.revision},
  })),
};

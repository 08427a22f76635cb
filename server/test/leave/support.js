import {payLines} from '@punchwell/rules/payLines';
import {ok} from '../support/index.js';
import {day, newTeam, times} from '../timesheets/support.js';

export const MONTH = {from: day(0), to: day(34)};

/** A new team, with short ways to schedule its employee and to handle their leave. */
export async function leaveTeam(server) {
  const team = await newTeam(server);
  const {manager, employee, site} = team;
  const listLeave = async (as = manager) =>
    (await ok(as.get('/leave', MONTH))).leave;
  const post = fields => employee.post('/leave', {type: 'sick', ...fields});

  return {
    ...team,
    listLeave,
    postLeave: post,
    ask: async fields => (await ok(post(fields))).leave,
    enter: (fields, by = manager) =>
      by.post('/leave', {type: 'vacation', userIds: [employee.id], ...fields}),
    decide: ([{id}], answer) =>
      manager.patch(`/leave/${id}`, {status: 'approved', ...answer}),

    schedule(date, text, {id: userId} = employee) {
      const {clockIn: start, clockOut: end} = times(date, text);
      return ok(manager.post('/shifts', {userId, siteId: site.id, start, end}));
    },

    /** The leave that payroll is told of, as `[date, code, minutes]`. */
    paid: async () =>
      payLines({entries: [], leave: await listLeave()}).map(line => [
        line.date,
        line.code,
        line.minutes,
      ]),
  };
}

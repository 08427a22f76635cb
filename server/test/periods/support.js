import {MINUTE_MS} from '@punchwell/rules/calendar';
import {ok} from '../support/index.js';
import {day, newTeam} from '../timesheets/support.js';

export {at, day, times, useServer} from '../timesheets/support.js';

export const reason = 'Payroll hasn’t run';

/** Lines as `{code: minutes}`. */
export function byCode(lines, amount = 'minutes') {
  const sums = {};
  for (const line of lines)
    sums[line.code] = (sums[line.code] ?? 0) + line[amount];
  return Object.fromEntries(Object.entries(sums).filter(([, sum]) => sum));
}

/** Short ways for one person to work with the period that starts on a date. */
export function periodsFor(server, person) {
  const period = from => ok(person.get(`/pay-periods/${from}`));
  const post = (from, action, body) =>
    person.post(`/pay-periods/${from}/${action}`, body);
  return {
    period,
    post,
    reopen: from => post(from, 'reopen', {reason}),
    spans: async () =>
      (await ok(person.get('/pay-periods'))).periods.map(
        ({from, to, status}) => [from, to, status],
      ),

    /** Looks at it and closes it, a minute apart from whatever comes before and after. */
    async close(from, more = {despiteWarnings: true}) {
      const {version} = await period(from);
      server.clock.advance(MINUTE_MS);
      const answer = await post(from, 'close', {version, ...more});
      server.clock.advance(MINUTE_MS);
      return answer;
    },
  };
}

/** A team with confirmed rules, which pays every week from `day(0)`. It is Wednesday of the third. */
export async function newPayroll(server, schedule) {
  const team = await newTeam(server);
  const rules = {ruleSet: 'standard', payEvery: 'week', payFrom: day(0)};
  await ok(team.manager.patch('/org', {...rules, ...schedule}));
  return {...team, ...periodsFor(server, team.manager)};
}

import {addDays} from '@punchwell/rules/calendar';
import {LEAVE_TYPES} from '@punchwell/rules/leave';
import {createChance} from '../../../dev/world/chance.js';
import {ok} from '../support/index.js';
import {newTeam} from '../timesheets/support.js';
import {at, day, times} from './support.js';

const reason = 'Checked the rota';
const LEAVING_DAYS = [day(100), day(250)];

/** Chance may well pick a time that is taken. Any other refusal is a fault. */
async function unlessClash(request) {
  const answer = await request;
  return /overlap|worked/.test(answer.body?.code) ? null : ok(answer);
}

/** A team of two whose record keeps changing. `liveThrough(date)` is one day of that. */
export async function createWorkplace(server, seed) {
  const chance = createChance(seed);
  const team = await newTeam(server);
  const {manager} = team;
  // With so low a weekly limit, a few shifts are enough for knock-on overtime.
  await ok(
    manager.patch('/org', {
      ruleSet: 'standard',
      overtimeWeeklyHours: 16,
      doubleDailyHours: 11,
    }),
  );
  const staff = [team.employee, await team.addPerson()];
  const sites = [team.site, await team.addSite({name: 'Depot'})];
  const jobs = [{id: null}, await ok(manager.post('/jobs', {name: 'Cook'}))];
  const [entries, leave] = [[], []];

  const upTo = (days, today) => addDays(today, -chance.between(0, days));
  const recent = rows => chance.pick(rows.slice(-30));
  const shiftOn = date =>
    times(
      date,
      `0${chance.between(6, 9)}:00-${chance.between(12, 21)}:${chance.between(10, 59)} 10:00-10:15`,
    );

  async function work({id: userId}, date) {
    try {
      entries.push(await team.punch(null, {userId, ...shiftOn(date)}));
    } catch (error) {
      if (error.code !== 'entry_overlap') throw error;
    }
  }

  async function edit(changesTo) {
    if (entries.length === 0) return;
    const entry = recent(entries);
    const saved = await unlessClash(team.edit(entry, changesTo(entry)));
    Object.assign(entry, saved);
  }

  async function takeLeave(today) {
    const from = addDays(upTo(40, today), 10);
    const added = await unlessClash(
      manager.post('/leave', {
        userIds: [chance.pick(staff).id],
        type: chance.pick(LEAVE_TYPES),
        from,
        to: addDays(from, chance.between(0, 1)),
        minutes: 240,
      }),
    );
    if (added) leave.push(added.leave[0]);
  }

  const backdate = today =>
    ok(
      manager.patch('/org', {
        ...chance.pick([
          {paidBreakMaxMin: chance.pick([0, 20])},
          {overtimeDailyHours: chance.pick([7, 8, 9])},
          {overtimeWeeklyHours: chance.pick([14, 16, 20])},
          {weekStartDay: chance.between(0, 6)},
          {timeZone: chance.pick(['America/Chicago', 'Asia/Tokyo'])},
        ]),
        fromWeek: upTo(90, today),
        reason,
      }),
    );

  // Each with its odds in a day, as a percentage.
  const EVENTS = [
    [8, today => work(chance.pick(staff), upTo(45, today))],
    [8, () => edit(({clockIn}) => shiftOn(clockIn.slice(0, 10)))],
    [3, today => edit(() => shiftOn(upTo(45, today)))],
    [2, () => edit(() => ({siteId: chance.pick(sites).id}))],
    [
      6,
      () =>
        edit(({standing}) => ({
          standing: standing === 'void' ? 'counted' : 'void',
        })),
    ],
    [2, () => edit(() => ({jobId: chance.pick(jobs).id}))],
    [8, takeLeave],
    [
      2,
      () =>
        leave.length > 0 &&
        ok(manager.post(`/leave/${leave.pop().id}/cancel`, {reason})),
    ],
    [3, backdate],
    [2, to => ok(manager.get('/timesheets.csv', {from: upTo(60, to), to}))],
  ];

  async function liveThrough(date) {
    server.clock.set(at(date, '22:30'));
    for (const person of staff) {
      if (chance.percent(30)) await work(person, date);
    }
    for (const [odds, happen] of EVENTS) {
      if (chance.percent(odds)) await happen(date);
    }
    if (LEAVING_DAYS.includes(date)) {
      await ok(staff.shift().delete('/me'));
      staff.push(await team.addPerson());
    }
  }

  return {...team, chance, liveThrough};
}

import {HOUR_MS, MINUTE_MS, addDays, addMs} from '@punchwell/rules/calendar';
import {weekBefore, weekOf, workDateOf} from '@punchwell/rules/payRules';
import {addLeave} from '../../server/features/leave/adding.js';
import {decideLeave} from '../../server/features/leave/decisions.js';
import {decideCorrection} from '../../server/features/timesheets/approvals.js';
import {askForCorrection} from '../../server/features/timesheets/corrections.js';
import {editEntry} from '../../server/features/timesheets/edits.js';
import {roundTime} from './rota.js';

/** What went wrong for each person, by how many shifts ago. `missed` leaves no entry. */
export const MISHAPS = {
  employee: {9: () => ({missed: true})},
  priya: {4: () => ({missed: true})},
  tomas: {2: () => ({missed: true})},
  hannah: {
    2: () => ({
      faceResult: 'fail',
      faceScore: 0.62,
      flags: ['face_failed', 'sent_late'],
    }),
  },
  aisha: {2: () => ({flags: ['sent_late']}), 3: () => ({flags: ['sent_late']})},
  leo: {
    2: ({clockOut}) => ({
      clockOut: addMs(clockOut, 11 * HOUR_MS),
      outDistanceM: 6400,
      flags: ['outside_site'],
    }),
  },
};

const minutesAfter = (instant, minutes) => addMs(instant, minutes * MINUTE_MS);

async function settledMatters({at, org, manager, staff: {employee}}) {
  const [{clockIn}] = employee.missed;
  const [sickDay] = await addLeave(
    at(minutesAfter(clockIn, -150)),
    employee.user,
    {
      type: 'sick',
      from: workDateOf(org, clockIn),
      note: 'Woke up with a fever.',
    },
  );
  await decideLeave(at(minutesAfter(clockIn, -95)), manager, sickDay, {
    status: 'approved',
  });

  const edited = employee.entries.at(-2);
  await editEntry(at(minutesAfter(edited.clockOut, 70)), manager, edited.id, {
    clockOut: roundTime(minutesAfter(edited.clockOut, 25)),
    reason: 'Stayed to finish a large table after clocking out.',
  });

  const corrected = employee.entries.at(-6);
  const {correction} = await askForCorrection(
    at(minutesAfter(corrected.clockOut, 10)),
    employee.user,
    {
      entryId: corrected.id,
      proposedIn: roundTime(minutesAfter(corrected.clockIn, -20)),
      note: 'I helped unload the delivery before I clocked in.',
    },
  );
  await decideCorrection(
    at(minutesAfter(corrected.clockOut, 130)),
    manager,
    correction.id,
    {status: 'approved'},
  );
}

async function waitingRequests({at, now, org, staff: {leo, priya, dmitri}}) {
  const forgotten = leo.entries.at(-2);
  await askForCorrection(at(minutesAfter(forgotten.clockOut, 1)), leo.user, {
    entryId: forgotten.id,
    proposedOut: roundTime(minutesAfter(forgotten.clockIn, 340)),
    note: 'Forgot to clock out, sorry. I left once the floors were done.',
  });

  const [missed] = priya.missed;
  await askForCorrection(at(minutesAfter(missed.clockOut, 60)), priya.user, {
    siteId: priya.user.siteIds[0],
    proposedIn: roundTime(missed.clockIn),
    proposedOut: roundTime(missed.clockOut),
    proposedBreaks: missed.breaks.map(({start, end}) => ({
      start: roundTime(start),
      end: roundTime(end),
    })),
    note: 'Left my phone at home. Marcus saw me come in.',
  });

  await addLeave(at(minutesAfter(now, -35)), dmitri.user, {
    type: 'sick',
    from: addDays(workDateOf(org, now), 1),
    note: 'Having a wisdom tooth out.',
  });
}

async function lateEdit({at, now, org, manager, staff: {marcus}}) {
  const week = weekBefore(
    org,
    weekOf(org, workDateOf(org, addMs(now, -20 * HOUR_MS))),
  );
  const {id} = marcus.entries.findLast(({workDate}) => workDate <= week.to);
  await editEntry(at(addMs(now, -3 * HOUR_MS)), manager, id, {
    breaks: [],
    reason: 'Was called back to the grill and missed his meal break.',
  });
}

/** Edits and requests, each made by the server's own code at a fitting time. */
export async function tellStories(demo) {
  await settledMatters(demo);
  await waitingRequests(demo);
  await lateEdit(demo);
}

import {daysBetween} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {workDateOf} from '@punchwell/rules/payRules';
import {object} from 'yup';
import {selectJobs} from '@redux/jobSelectors';
import {selectPlanOf} from '@redux/scheduleSelectors';
import {selectOrg, selectSites, selectUsers} from '@redux/selectors';
import {changedFields, replacing} from '@utils/changedFields';
import {message, optionalText, requiredChoice} from '@utils/schemas';
import {siteFor} from './ShiftPlace';
import {movedTo, nineToFive, readShift, typedTimesOf} from './typedShift';
import {weekAround} from './useScheduleWeek';

export const valuesOf = ({userId, siteId, jobId, note, ...shift}, org) => ({
  userId,
  siteId,
  jobId,
  note,
  times: typedTimesOf(shift, org),
});

/** A new shift repeats the person's last. */
export function newValues(state, {userId = null, siteId, date}) {
  const org = selectOrg(state);
  const last = selectPlanOf(state, userId).findLast(
    ({start}) => workDateOf(org, start) < date,
  );
  const person = selectUsers(state)[userId];
  const lastJob = selectJobs(state)[last?.jobId];
  return {
    userId,
    siteId: siteId ?? siteFor(person, selectSites(state), last?.siteId),
    jobId: lastJob && !lastJob.retired ? lastJob.id : null,
    note: last?.note ?? '',
    times: last ? movedTo(typedTimesOf(last, org), date) : nineToFive(date),
    days: [],
    draft: false,
  };
}

/** The dates that the form's shifts start on, its own first. */
export function datesOf({times: {start}, days = []}, org) {
  const {dates} = weekAround(org, start.date);
  return [...new Set([start.date, ...days.map(place => dates[place])])];
}

/** What `readShift` makes of the form's times on each of its dates. */
const readEach = (values, org, now) =>
  datesOf(values, org).map((date, i) => ({
    date,
    ...readShift(
      i === 0 ? values.times : movedTo(values.times, date),
      org,
      now,
    ),
  }));

export const shiftSchema = (org, now, f) =>
  object({
    userId: requiredChoice(),
    siteId: requiredChoice(),
    note: optionalText(LIMITS.note),
  }).test((values, {createError}) => {
    const faulty = readEach(values, org, now).find(({problem}) => problem);
    if (!faulty) return true;
    const {code, field, max} = faulty.problem;
    return createError(
      faulty.date === values.times.start.date
        ? {path: `times.${field}`, message: message(`refusals.${code}`, {max})}
        : {
            path: 'days',
            message: message('schedule.form.dayClockChange', {
              day: f.longDay(faulty.date),
            }),
          },
    );
  });

/** The form's shifts, as the server takes them. */
export function shiftsOf(values, org, now) {
  const {times, days, ...fields} = values;
  return readEach(values, org, now).map(read => ({...fields, ...read.times}));
}

/** An edit, which holds only if the shift is still whose, where and when the form showed it. */
export function editOf(shift, fields) {
  const {id, userId, siteId, start, end} = shift;
  const edit = replacing(shift, changedFields(shift, fields));
  return {id, ...edit, was: {...edit.was, userId, siteId, start, end}};
}

const USUAL_DAYS = {back: 7, ahead: 180};

/** `past` or `far` for a date that is more likely a slip than a plan, or else null. */
export function oddnessOf(date, today) {
  const days = daysBetween(today, date);
  if (days < -USUAL_DAYS.back) return 'past';
  return days > USUAL_DAYS.ahead ? 'far' : null;
}

import {FIRST_DATE, LAST_DATE, addDays} from '@punchwell/rules/calendar';
import {PAYROLL_FORMATS} from '@punchwell/rules/payrollFormats';
import {selectShift} from '@redux/scheduleSelectors';
import {selectRequest} from '@redux/timesheetSelectors';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const isDate = text =>
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) &&
  text >= FIRST_DATE &&
  text <= LAST_DATE &&
  addDays(text, 0) === text;

const plain = fits => ({read: text => (fits(text) ? text : undefined)});
const DATE = plain(isDate);
const ID = plain(text => UUID.test(text));
const idOf = kind => ({...ID, isHere: (state, id) => state.records[kind][id]});

/**
 * What each param of an address holds. `read(text)` gives its value, or undefined for a text that
 * is none. `isHere(state, value)` says whether this person has the record that it names.
 */
export const PARAMS = {
  date: DATE,
  from: DATE,
  to: DATE,
  view: plain(text => /^[a-z]+$/.test(text)),
  format: plain(text => Object.keys(PAYROLL_FORMATS).includes(text)),
  // An old entry is fetched when it is opened.
  entryId: ID,
  kioskId: ID,
  userId: idOf('users'),
  siteId: idOf('sites'),
  jobId: idOf('jobs'),
  shiftId: {...ID, isHere: selectShift},
  requestId: {...ID, isHere: selectRequest},
  userIds: {
    read: text => text.split('.').filter(Boolean),
    write: ids => ids.join('.'),
    isHere: (state, ids) =>
      ids.every(id => UUID.test(id) && state.records.users[id]),
  },
  dates: {
    read(text) {
      const [from, to] = text.split('.');
      const fits = isDate(from) && isDate(to) && from <= to;
      return fits && to <= addDays(from, 366) ? {from, to} : undefined;
    },
    write: ({from, to}) => `${from}.${to}`,
  },
};

import draftOf from '@screens/timesheets/leave/draft';
import {typedMinutes} from '@screens/timesheets/leave/typedHours';
import {day, orgWith, times} from '../../../rules/test/support/hours';

const shiftOn = offset => {
  const {clockIn: start, clockOut: end} = times(day(offset), '09:00-15:00');
  return {start, end};
};

const recordWith = (userId, rows) => ({
  userId,
  org: orgWith(),
  shifts: [],
  entries: [],
  leave: [],
  ...rows,
});

const form = values => ({type: 'vacation', each: '', hours: {}, ...values});

const hoursIn = ({days}) => days.map(({minutes}) => minutes / 60);

test('hours are read as people type them, and only if they fit in a day', () => {
  expect(['7.5', ' 7,5', '7:30', '7.33', '0', '24'].map(typedMinutes)).toEqual([
    450, 450, 450, 440, 0, 1440,
  ]);
  for (const text of ['', '24.5', '-1', '7:75', 'all']) {
    expect(typedMinutes(text)).toBeUndefined();
  }
});

test('hours for each working day go to days with a shift, and to weekdays in a week with none', () => {
  const record = recordWith('ana', {shifts: [shiftOn(1), shiftOn(5)]});
  const hours = {[day(8)]: '', [day(13)]: '2'};
  const values = form({from: day(0), to: day(13), each: '8', hours});
  expect(hoursIn(draftOf(values, [record]).plans[0])).toEqual([
    0, 8, 0, 0, 0, 8, 0, 8, 0, 8, 8, 8, 0, 2,
  ]);
});

test('several people each get their scheduled hours, and one who has leave is left out', () => {
  const onLeave = {date: day(1), status: 'approved', portion: 'whole'};
  const {plans, leftOut} = draftOf(form({from: day(0), to: day(1)}), [
    recordWith('ana', {shifts: [shiftOn(0)]}),
    recordWith('ben', {shifts: [shiftOn(1)]}),
    recordWith('cy', {shifts: [shiftOn(1)], leave: [onLeave]}),
  ]);
  expect(plans.map(hoursIn)).toEqual([
    [6, 0],
    [0, 6],
  ]);
  expect(leftOut).toMatchObject([
    {userId: 'cy', problem: {code: 'leave_overlap'}},
  ]);
});

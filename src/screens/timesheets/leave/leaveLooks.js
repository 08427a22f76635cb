import {isDayOff, isPaid, isSickDay} from '@punchwell/rules/leave';
import {joinFacts} from '@utils/wording';

export const LEAVE_ICONS = {
  sick: 'thermometer',
  vacation: 'beach',
  holiday: 'calendar-star',
  unpaid: 'calendar-minus',
};

export const typeName = (t, type) =>
  isPaid({type}) ? t(`payCodes.${type}`) : t('leave.unpaid');

/** What some days of one type are called. */
export const leaveTitle = (t, days) =>
  days.length === 1 && isSickDay(days[0])
    ? t('leave.sickDay')
    : typeName(t, days[0].type);

export const hoursLabel = (t, type) =>
  isPaid({type}) ? t('leave.paidHours') : t('leave.unpaidHours');

export const countDays = (t, days) =>
  t('leave.days', {count: days.filter(day => !isDayOff(day)).length});

/** One day's length, such as "5 h · Part of the day". */
export const dayLength = (t, f, {minutes, portion}) =>
  joinFacts(
    minutes && f.duration(minutes),
    portion === 'part' && t('leave.partDay'),
    portion === 'none' && t('leave.dayOff'),
  );

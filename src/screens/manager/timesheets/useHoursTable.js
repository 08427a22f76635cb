import {datesIn} from '@punchwell/rules/calendar';
import {isTaken} from '@punchwell/rules/leave';
import {addsUp} from '@punchwell/rules/overtime';
import {PAY_CODES, minutesOf, withBasicCodes} from '@punchwell/rules/payCodes';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '@components/icons/Icon';
import ChipCell from '@components/table/ChipCell';
import {figureColumn} from '@components/table/columns';
import {personColumn} from '@components/table/personColumn';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import useWide from '@hooks/useWide';
import {hoursAndMinutes} from '@utils/hoursWording';

const isWorked = ({code}) => PAY_CODES[code].worked;

/** Overtime has the first claim to room, and then regular time. */
const rankOf = ({aboveRegular, worked}) => (aboveRegular ? 3 : worked ? 4 : 5);

/** For each date, the minutes worked in `all` and `by` each person, and who was `away`. */
function daysOf(week, entries, leave) {
  const days = Object.fromEntries(
    datesIn(week).map(date => [date, {all: 0, by: {}, away: new Set()}]),
  );
  for (const {workDate, userId, workedMin} of entries.filter(addsUp)) {
    const day = days[workDate];
    day.all += workedMin;
    day.by[userId] = (day.by[userId] ?? 0) + workedMin;
  }
  for (const {date, userId} of leave.filter(isTaken)) {
    days[date].away.add(userId);
  }
  return Object.entries(days);
}

function columnsOf(t, f, week, team, toReview) {
  const {entries, leave, totals, byPerson, clockedIn} = team;
  const length = column => figureColumn({...column, write: hoursAndMinutes});
  const waiting = ({id}) => toReview.get(id)?.length ?? 0;

  const dayColumn = ([date, {all, by, away}]) => {
    const column = length({
      key: date,
      title: `${f.weekday(date)} ${Number(date.slice(-2))}`,
      least: 66,
      optional: 2,
      sum: all,
      valueOf: ({id}) => by[id],
    });
    const cell = person =>
      away.has(person.id) && !by[person.id] ? (
        <View accessible role="img" aria-label={t('desk.hours.leave')}>
          <Icon name="calendar-account-outline" size={18} color="secondary" />
        </View>
      ) : (
        column.cell(person)
      );
    return {...column, cell};
  };

  const codes = withBasicCodes(totals.hours);
  const codeColumn = ({code, minutes}) =>
    length({
      key: code,
      title: t(`payCodes.${code}`),
      optional: rankOf(PAY_CODES[code]),
      sum: minutes,
      valueOf: ({id}) => minutesOf(byPerson[id]?.hours ?? [], [code]),
    });

  return [
    {...personColumn(t, f), total: t('common.table.total')},
    ...daysOf(week, entries, leave).map(dayColumn),
    ...codes.filter(isWorked).map(codeColumn),
    length({
      key: 'worked',
      title: t('desk.hours.worked'),
      strong: true,
      sum: totals.workedMin,
      valueOf: ({id}) => byPerson[id]?.workedMin,
    }),
    ...codes.filter(line => !isWorked(line)).map(codeColumn),
    length({
      key: 'breaks',
      title: t('timesheets.breaks'),
      least: 96,
      optional: 6,
      sum: totals.breakMin,
      valueOf: ({id}) => byPerson[id]?.breakMin,
    }),
    {
      key: 'status',
      title: t('common.table.status'),
      width: 124,
      optional: 1,
      // Whoever has most to review comes first.
      sortBy: person => -waiting(person) - clockedIn.has(person.id) / 2,
      cell: person => (
        <ChipCell
          chips={[
            waiting(person) && {
              tone: 'yellow',
              label: t('timesheets.team.toReview', {number: waiting(person)}),
            },
            clockedIn.has(person.id) && {
              tone: 'blue',
              label: t('timesheets.chips.open'),
            },
          ].filter(Boolean)}
        />
      ),
    },
  ];
}

/** The team's week as a table, less its rows: a column for each day and each pay code. */
export default function useHoursTable({from, to}, team, toReview) {
  const {t} = useTranslation();
  const f = useFormats();
  const wide = useWide();
  return useMemo(
    () =>
      wide && {
        label: t('desk.hours.label'),
        columns: columnsOf(t, f, {from, to}, team, toReview),
        routeOf: ({id}) => [ROUTES.PERSON_TIMESHEET, {userId: id, date: from}],
      },
    [wide, t, f, from, to, team, toReview],
  );
}

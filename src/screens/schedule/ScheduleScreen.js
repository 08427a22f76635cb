import {addDays} from '@punchwell/rules/calendar';
import {holdsDate} from '@punchwell/rules/leave';
import {weekOf, workDateOf} from '@punchwell/rules/payRules';
import {scheduledMinutes, shiftsByDate} from '@punchwell/rules/shifts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import EmptyState from '@components/feedback/EmptyState';
import ReminderNotice from '@components/feedback/ReminderNotice';
import Screen from '@components/layout/Screen';
import OptionsSheet from '@components/sheets/OptionsSheet';
import SectionTitle from '@components/text/SectionTitle';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import useTrouble from '@hooks/useTrouble';
import {useServices} from '@providers/RuntimeProvider';
import {selectMyShifts} from '@redux/scheduleSelectors';
import {selectAtKiosk, selectOrg} from '@redux/selectors';
import {selectMyRequests} from '@redux/timesheetSelectors';
import useLeaveChoices from '@screens/timesheets/leave/useLeaveChoices';
import ShiftDay from './ShiftDay';

/** Names a week, and adds up the hours still to come in it. */
function WeekTitle({week: {from, to}, days, today, now}) {
  const {t} = useTranslation();
  const f = useFormats();
  const shifts = days.flatMap(([date, ofDay]) =>
    from <= date && date <= to ? ofDay : [],
  );
  const length = f.duration(
    scheduledMinutes(
      shifts.map(({start, end}) => ({start: start < now ? now : start, end})),
    ),
  );
  const isNext = today < from && from <= addDays(today, 7);

  return from <= today && today <= to ? (
    <SectionTitle
      title={t('common.week.current')}
      detail={t('schedule.left', {length})}
    />
  ) : (
    <SectionTitle
      title={isNext ? t('schedule.nextWeek') : f.dateRange(from, to)}
      detail={length}
    />
  );
}

export default function ScheduleScreen({navigation: {navigate}}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {sync} = useServices();
  const atKiosk = useSelector(selectAtKiosk);
  const styles = useStyles();
  const now = useNow();
  const org = useSelector(selectOrg);
  const requests = useSelector(selectMyRequests);
  const upcoming = useSelector(selectMyShifts).filter(({end}) => end > now);
  const choices = useLeaveChoices();
  const [chosenDate, setChosenDate] = useState(null);
  const days = [...shiftsByDate(org, upcoming)];
  const troubleWith = useTrouble();
  // A shift on approved leave is listed, but won't be worked.
  const toWork = upcoming.filter(shift => troubleWith(shift) !== 'leave');
  const count = toWork.length;

  function renderDay({item: [date, shifts], index}) {
    const week = weekOf(org, date);
    const leave = requests.find(({days: asked = []}) =>
      asked.some(day => day.date === date && holdsDate(day)),
    );
    const open = () =>
      leave
        ? navigate(ROUTES.REQUEST_DETAIL, {requestId: leave.id})
        : setChosenDate(date);
    return (
      <View style={styles.item}>
        {index === 0 && !atKiosk ? <ReminderNotice /> : null}
        {index === 0 || days[index - 1][0] < week.from ? (
          <WeekTitle
            week={week}
            days={[...shiftsByDate(org, toWork)]}
            today={workDateOf(org, now)}
            now={now}
          />
        ) : null}
        <ShiftDay
          date={date}
          shifts={shifts}
          leave={leave}
          now={now}
          onPress={open}
        />
      </View>
    );
  }

  return (
    <>
      <Screen
        title={t('common.tabs.schedule')}
        subtitle={count > 0 ? t('schedule.upcoming', {count}) : undefined}
        onRefresh={sync.now}
        list={{
          data: days,
          keyExtractor: ([date]) => date,
          renderItem: renderDay,
          ListEmptyComponent: (
            <EmptyState
              picture="calendar"
              title={t('schedule.empty')}
              text={t('schedule.emptyText')}
            />
          ),
        }}
      />
      <OptionsSheet
        visible={chosenDate !== null}
        onClose={() => setChosenDate(null)}
        title={chosenDate && f.longDay(chosenDate)}
        options={choices.map(({open, ...row}, value) => ({...row, value}))}
        onSelect={index => choices[index].open(chosenDate)}
      />
    </>
  );
}

const useStyles = makeStyles(({space}) => ({item: {gap: space.md}}));

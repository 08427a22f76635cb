import {shiftsByDate} from '@punchwell/rules/shifts';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import EmptyState from '@components/feedback/EmptyState';
import Screen from '@components/layout/Screen';
import makeStyles from '@hooks/makeStyles';
import useNow from '@hooks/useNow';
import {useServices} from '@providers/RuntimeProvider';
import {selectMyShifts} from '@redux/scheduleSelectors';
import {selectOrg} from '@redux/selectors';
import ReminderNotice from '@screens/settings/ReminderNotice';
import ShiftDay from './ShiftDay';

export default function ScheduleScreen() {
  const {t} = useTranslation();
  const {sync} = useServices();
  const styles = useStyles();
  const now = useNow();
  const org = useSelector(selectOrg);
  const upcoming = useSelector(selectMyShifts).filter(({end}) => end > now);
  const count = upcoming.length;

  return (
    <Screen
      title={t('common.tabs.schedule')}
      subtitle={count > 0 ? t('schedule.upcoming', {count}) : undefined}
      onRefresh={sync.now}
      list={{
        data: [...shiftsByDate(org, upcoming)],
        keyExtractor: ([date]) => date,
        renderItem: ({item: [date, shifts], index}) => (
          <View style={styles.item}>
            {index === 0 ? <ReminderNotice /> : null}
            <ShiftDay date={date} shifts={shifts} now={now} />
          </View>
        ),
        ListEmptyComponent: (
          <EmptyState
            picture="calendar"
            title={t('schedule.empty')}
            text={t('schedule.emptyText')}
          />
        ),
      }}
    />
  );
}

const useStyles = makeStyles(({space}) => ({item: {gap: space.md}}));

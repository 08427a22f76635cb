import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Notice from '@components/feedback/Notice';
import RestoreNotices from '@components/feedback/RestoreNotices';
import Screen from '@components/layout/Screen';
import OptionsSheet from '@components/sheets/OptionsSheet';
import {DETAIL} from '@constants/layout';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useCan from '@hooks/useCan';
import useGreeting from '@hooks/useGreeting';
import useNow from '@hooks/useNow';
import useTabs from '@hooks/useTabs';
import useWide from '@hooks/useWide';
import {useServices} from '@providers/RuntimeProvider';
import {selectSetUp} from '@redux/dashboardSelectors';
import UnknownServerNotice from '@screens/employers/UnknownServerNotice';
import ScheduleNotices from '@screens/manager/schedule/ScheduleNotices';
import ConfirmRulesNotice from '@screens/payRules/confirm/ConfirmRulesNotice';
import AttendanceHeading from './AttendanceHeading';
import AttendanceRow from './AttendanceRow';
import LiveMap from './LiveMap';
import MyClockRow from './MyClockRow';
import SetUpCard from './SetUpCard';
import StatStrip from './StatStrip';
import useAttendance from './useAttendance';
import WaitingCard from './WaitingCard';

const renderItem = ({item}) => <AttendanceRow {...item} />;
const keyExtractor = ({userId}) => userId;

export default function DashboardScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {sync} = useServices();
  const now = useNow();
  const greeting = useGreeting(now);
  const isFirstTab = useTabs()[0] === ROUTES.DASHBOARD;
  const title = isFirstTab ? greeting.title : t('common.tabs.dashboard');
  const frame = {...greeting, title, onRefresh: sync.now};
  const setsUp = useCan('manageSites');
  const setUp = useSelector(state => (setsUp ? selectSetUp(state) : null));
  const attendance = useAttendance(now);
  const {rows, total, sites, site, setSiteId, atSite, showAll} = attendance;
  const [choosingSite, setChoosingSite] = useState(false);
  const wide = useWide();

  if (setUp && !(setUp.site && setUp.person)) {
    return (
      <Screen {...frame}>
        <UnknownServerNotice />
        <RestoreNotices />
        <SetUpCard done={setUp} />
      </Screen>
    );
  }

  const footer = (
    <View style={styles.close}>
      {rows.length < total ? (
        <Button
          kind="link"
          label={t('team.dashboard.showAll', {total})}
          onPress={showAll}
        />
      ) : null}
      {wide ? null : <WaitingCard now={now} />}
    </View>
  );
  const map = {site, rows: atSite, onSitePress: setSiteId};

  return (
    <>
      <Screen
        {...frame}
        offlineText={t('team.dashboard.offline')}
        contentStyle={styles.close}
        aside={
          <>
            <View style={styles.level}>
              <WaitingCard now={now} />
            </View>
            <LiveMap {...map} fills />
          </>
        }
        asideShare={DETAIL.share}
        list={{
          data: rows,
          renderItem,
          keyExtractor,
          ListFooterComponent: footer,
        }}>
        <UnknownServerNotice />
        <RestoreNotices />
        {setUp ? <SetUpCard done={setUp} /> : <ConfirmRulesNotice />}
        <ScheduleNotices />
        {isFirstTab ? <MyClockRow /> : null}
        {sites.length > 0 || setsUp ? null : (
          <Notice tone="yellow" text={t('roles.noSiteToSupervise')} />
        )}
        <StatStrip {...attendance} onChooseSite={() => setChoosingSite(true)} />
        {wide ? null : (
          <LiveMap
            {...map}
            // The people asked for belong right under the tiles, clear of the keyboard.
            hidden={attendance.status !== null || attendance.query !== ''}
          />
        )}
        <AttendanceHeading {...attendance} />
      </Screen>
      <OptionsSheet
        visible={choosingSite}
        onClose={() => setChoosingSite(false)}
        title={t('team.dashboard.chooseSite')}
        options={sites.map(({id, name}) => ({
          value: id,
          label: name,
          icon: 'map-marker-outline',
        }))}
        onSelect={setSiteId}
      />
    </>
  );
}

const useStyles = makeStyles(({space}) => ({
  close: {gap: space.sm},
  level: {marginTop: -space.sm},
}));

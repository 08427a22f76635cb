import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import WeekStepper from '@components/controls/WeekStepper';
import EmptyState from '@components/feedback/EmptyState';
import WeekNotHere from '@components/feedback/WeekNotHere';
import Screen from '@components/layout/Screen';
import OptionsSheet from '@components/sheets/OptionsSheet';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useCan from '@hooks/useCan';
import usePeople from '@hooks/usePeople';
import {useServices} from '@providers/RuntimeProvider';
import {selectMe, selectSites} from '@redux/selectors';
import DayHeadings from './DayHeadings';
import RotaRow from './RotaRow';
import useScheduleWeek from './useScheduleWeek';

function NoSiteYet({navigation}) {
  const {t} = useTranslation();
  const addsSites = useCan('manageSites');
  return (
    <Screen title={t('common.tabs.schedule')}>
      <EmptyState
        picture="calendar"
        title={t(addsSites ? 'schedule.noSite' : 'schedule.empty')}
        text={t(addsSites ? 'schedule.noSiteText' : 'roles.noSiteToSupervise')}
        action={
          addsSites && {
            label: t('schedule.addSite'),
            onPress: () => navigation.navigate(ROUTES.SITE_FORM),
          }
        }
      />
    </Screen>
  );
}

/** A row for each person, since a whole team's shifts on one axis of hours would hide each other. */
function Rota({navigation: {navigate}}) {
  const {t} = useTranslation();
  const {sync} = useServices();
  const styles = useStyles();
  const {week, goTo, range, isHere, likelyDate, shifts, summary} =
    useScheduleWeek();
  const {people, options} = usePeople();
  const [finding, setFinding] = useState(false);

  const shownIds = new Set([
    ...people.filter(({active}) => active).map(({id}) => id),
    ...shifts.map(({userId}) => userId),
  ]);

  return (
    <>
      <Screen
        title={t('common.tabs.schedule')}
        subtitle={summary}
        actions={[
          {
            icon: 'account-search-outline',
            label: t('schedule.find'),
            onPress: () => setFinding(true),
          },
          {
            icon: 'plus',
            label: t('schedule.add'),
            onPress: () => navigate(ROUTES.SHIFT_FORM, {date: likelyDate}),
          },
        ]}
        top={
          <>
            <WeekStepper from={week.from} onChange={goTo} />
            <DayHeadings week={week} style={styles.headings} />
          </>
        }
        onRefresh={sync.now}
        contentStyle={isHere && styles.edgeToEdge}
        list={{
          data: isHere ? people.filter(({id}) => shownIds.has(id)) : [],
          initialNumToRender: 7,
          maxToRenderPerBatch: 5,
          windowSize: 5,
          renderItem: ({item}) => <RotaRow person={item} week={week} />,
          ListEmptyComponent: <WeekNotHere range={range} />,
        }}
      />
      <OptionsSheet
        visible={finding}
        onClose={() => setFinding(false)}
        title={t('schedule.find')}
        options={options.filter(({value}) => shownIds.has(value))}
        onSelect={userId =>
          navigate(ROUTES.PERSON_SCHEDULE, {userId, date: week.from})
        }
      />
    </>
  );
}

export default function ScheduleBuilderScreen(props) {
  const allSiteIds = Object.keys(useSelector(selectSites));
  const me = useSelector(selectMe);
  const siteIds = useCan('manageSites') ? allSiteIds : me.siteIds;
  return siteIds.length > 0 ? <Rota {...props} /> : <NoSiteYet {...props} />;
}

const useStyles = makeStyles(({colors, space}) => ({
  headings: {
    marginHorizontal: -space.gutter,
    marginBottom: -space.md,
    paddingHorizontal: space.xs,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  edgeToEdge: {gap: 0, paddingHorizontal: 0, paddingVertical: 0},
}));

import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Pill from '@components/buttons/Pill';
import WeekStepper from '@components/controls/WeekStepper';
import EmptyState from '@components/feedback/EmptyState';
import WeekNotHere from '@components/feedback/WeekNotHere';
import Row from '@components/layout/Row';
import Screen from '@components/layout/Screen';
import FilterSheet from '@components/sheets/FilterSheet';
import OptionsSheet from '@components/sheets/OptionsSheet';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useCan from '@hooks/useCan';
import useFormats from '@hooks/useFormats';
import useWide from '@hooks/useWide';
import {useServices} from '@providers/RuntimeProvider';
import {selectMe, selectSites} from '@redux/selectors';
import {selectOverseenSites} from '@redux/teamSelectors';
import {joinFacts} from '@utils/wording';
import DayHeadings from './DayHeadings';
import RotaRow from './RotaRow';
import ScheduleNotices from './ScheduleNotices';
import useRota from './useRota';
import useRotaTable from './useRotaTable';
import useScheduleWeek from './useScheduleWeek';
import useWeekActions from './week/useWeekActions';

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
function Rota({navigation, route}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {sync} = useServices();
  const styles = useStyles();
  const wide = useWide();
  const sites = useSelector(selectOverseenSites);
  const [chosenId, setSiteId] = useState(null);
  const site = sites.length > 1 ? sites.find(({id}) => id === chosenId) : null;
  const shown = useScheduleWeek({siteId: site?.id});
  const {week, goTo, range, likelyDate, summary} = shown;
  const rota = useRota(shown);
  const table = useRotaTable(shown, rota);
  const {copy, footer, sheets} = useWeekActions(shown, site?.name);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  // A notice about drafts leads here, to their week.
  const askedDate = route.params?.date;
  useEffect(() => {
    if (!askedDate) return;
    goTo(askedDate);
    setSiteId(null);
    navigation.setParams({date: undefined});
  }, [askedDate, goTo, navigation]);

  const tools = (
    <Row wrap style={styles.tools}>
      {sites.length > 1 ? (
        <Pill
          icon="chevron-down"
          label={site?.name ?? t('schedule.allSites')}
          onPress={() => setSheet('site')}
        />
      ) : null}
      <Pill {...copy} label={t('schedule.copy.short')} />
    </Row>
  );
  const empty = shown.isHere ? (
    <EmptyState compact picture="search" title={t('schedule.nobodyHere')} />
  ) : (
    <WeekNotHere range={range} />
  );
  const notices = (
    <ScheduleNotices shown={shown} style={!wide && styles.notice} />
  );

  return (
    <>
      <Screen
        title={t('common.tabs.schedule')}
        subtitle={joinFacts(site?.name, summary)}
        actions={[
          {
            icon: 'account-search-outline',
            label: t('schedule.find'),
            onPress: () => setSheet('person'),
          },
          {
            icon: 'plus',
            label: t('schedule.add'),
            onPress: () =>
              navigation.navigate(ROUTES.SHIFT_FORM, {
                date: likelyDate,
                ...(site && {siteId: site.id}),
              }),
          },
        ]}
        top={
          <>
            <WeekStepper from={week.from} onChange={goTo} />
            {wide ? tools : null}
          </>
        }
        footer={footer}
        onRefresh={sync.now}
        contentStyle={styles.edgeToEdge}
        table={{...table, empty}}
        list={{
          sections: [{key: 'team', data: rota.rows}],
          stickySectionHeadersEnabled: true,
          initialNumToRender: 7,
          maxToRenderPerBatch: 5,
          windowSize: 5,
          renderSectionHeader: () => (
            <DayHeadings
              week={week}
              headcounts={rota.headcounts}
              style={styles.headings}
            />
          ),
          renderItem: ({item}) => (
            <RotaRow person={item} week={week} siteId={site?.id} />
          ),
          ListFooterComponent:
            rota.rows.length === 0 ? (
              <View style={styles.empty}>{empty}</View>
            ) : null,
        }}>
        {wide ? (
          notices
        ) : (
          <View style={styles.above}>
            {tools}
            {notices}
          </View>
        )}
      </Screen>
      <OptionsSheet
        visible={sheet === 'person'}
        onClose={close}
        title={t('schedule.find')}
        options={
          sheet &&
          rota.rows.map(person => ({value: person.id, label: f.name(person)}))
        }
        onSelect={userId =>
          navigation.navigate(ROUTES.PERSON_SCHEDULE, {userId, date: week.from})
        }
      />
      <FilterSheet
        visible={sheet === 'site'}
        onClose={close}
        title={t('schedule.form.site')}
        allLabel={t('schedule.allSites')}
        options={sites.map(({id, name}) => ({value: id, label: name}))}
        value={site?.id}
        onSelect={setSiteId}
      />
      {sheets}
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
  above: {
    paddingTop: space.xs,
    paddingHorizontal: space.gutter,
    backgroundColor: colors.card,
  },
  tools: {rowGap: 0},
  notice: {marginVertical: space.xs},
  headings: {
    padding: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  empty: {padding: space.gutter},
  edgeToEdge: {gap: 0, paddingHorizontal: 0, paddingVertical: 0},
}));

import {groupByPerson} from '@punchwell/rules/totals';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import WeekStepper from '@components/controls/WeekStepper';
import EmptyState from '@components/feedback/EmptyState';
import RestoreNotices from '@components/feedback/RestoreNotices';
import WeekNotHere from '@components/feedback/WeekNotHere';
import Row from '@components/layout/Row';
import Screen from '@components/layout/Screen';
import SectionTitle from '@components/text/SectionTitle';
import Text from '@components/text/Text';
import UnconfirmedNote from '@components/text/UnconfirmedNote';
import {ROUTES} from '@constants/routes';
import useCan from '@hooks/useCan';
import useRecordRange from '@hooks/useRecordRange';
import useSelectorInView from '@hooks/useSelectorInView';
import useWide from '@hooks/useWide';
import {usesClock} from '@redux/teamSelectors';
import {selectTeamWeek} from '@redux/teamWeekSelectors';
import {
  datedWithin,
  lastDateAsked,
  selectRequestList,
} from '@redux/timesheetSelectors';
import ExportRow from '@screens/timesheets/export/ExportRow';
import TeamShares from '@screens/timesheets/shares/TeamShares';
import TotalsCard from '@screens/timesheets/TotalsCard';
import PersonTotals from './PersonTotals';
import useHoursTable from './useHoursTable';

export default function TeamHours({
  frame,
  week,
  today,
  onWeek,
  people,
  userId,
  items,
}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const managesPeople = useCan('managePeople');
  const range = useRecordRange({...week, userId: userId ?? undefined});
  const {from, to} = week;
  const team = useSelectorInView(state =>
    selectTeamWeek(state, from, to, userId),
  );
  const {entries, totals, byPerson, clockedIn} = team;
  const lastAsked = lastDateAsked(useSelector(selectRequestList));
  const toReview = useMemo(() => {
    const inWeek = datedWithin({from, to});
    return groupByPerson(
      items.filter(item =>
        (item.entries ?? item.shifts ?? [item]).some(inWeek),
      ),
    );
  }, [items, from, to]);
  const wide = useWide();
  const table = useHoursTable(week, team, toReview);
  const {isHere} = range;

  const listed = userId
    ? people.filter(({id}) => id === userId)
    : [
        ...people.filter(({id}) => byPerson[id]),
        ...people.filter(person => !byPerson[person.id] && usesClock(person)),
      ];

  const noTeam = (
    <EmptyState
      picture="people"
      title={t('timesheets.team.empty')}
      text={
        managesPeople ? t('timesheets.team.emptyText') : t('roles.noHoursYet')
      }
      action={
        managesPeople && {
          label: t('timesheets.team.addPerson'),
          onPress: () => navigate(ROUTES.PERSON_FORM),
        }
      }
    />
  );

  const stepper = (
    <WeekStepper
      {...week}
      max={lastAsked > today ? lastAsked : today}
      onChange={onWeek}
    />
  );
  const exporting = {
    icon: 'tray-arrow-up',
    label: t('timesheets.export.title'),
    onPress: () => navigate(ROUTES.EXPORT, {from, to, userId}),
  };
  const desk = wide && {
    table,
    actions: [...frame.actions, exporting],
    top: (
      <>
        {frame.top}
        {stepper}
      </>
    ),
  };

  const running =
    clockedIn.size > 0 && t('timesheets.team.running', {count: clockedIn.size});
  const hasRows = isHere && listed.length > 0;
  const overTable = hasRows ? (
    <Row gap="md" style={styles.line}>
      <View style={styles.titles}>
        <SectionTitle title={table.label} />
        {running ? (
          <Text variant="caption" color="secondary">
            {running}
          </Text>
        ) : null}
        <UnconfirmedNote hours={totals.hours} />
      </View>
      <TeamShares entries={entries} />
    </Row>
  ) : null;
  const overCards = (
    <>
      {stepper}
      {hasRows ? (
        <TotalsCard
          label={userId ? t('timesheets.worked') : t('timesheets.team.total')}
          totals={totals}
          notes={[running]}
        />
      ) : null}
      <TeamShares entries={isHere ? entries : []}>
        <ExportRow {...week} userId={userId} />
      </TeamShares>
    </>
  );

  return (
    <Screen
      {...frame}
      {...desk}
      list={{
        data: isHere ? listed : [],
        windowSize: 7,
        renderItem: ({item: person}) => (
          <PersonTotals
            {...byPerson[person.id]}
            person={person}
            date={week.from}
            isClockedIn={clockedIn.has(person.id)}
            toReview={toReview.get(person.id)?.length}
          />
        ),
        ListEmptyComponent: isHere ? noTeam : <WeekNotHere range={range} />,
      }}>
      <RestoreNotices />
      {wide ? overTable : overCards}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: {marginVertical: -8, minHeight: 48},
  titles: {flex: 1},
});

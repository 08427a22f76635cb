import {groupBy} from '@punchwell/rules/totals';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import EmptyState from '@components/feedback/EmptyState';
import Screen from '@components/layout/Screen';
import SectionTitle from '@components/text/SectionTitle';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useNow from '@hooks/useNow';
import {selectPlanTeam, selectShiftsToFix} from '@redux/planSelectors';
import MoveSheet from './MoveSheet';
import ShiftRow from './ShiftRow';

/** Shifts that share a cause. Where another site would mend them, `move` is what the server takes. */
function groupOf({trouble, siteId, userId}) {
  const move = {
    site_retired: {fromSiteId: siteId},
    not_assigned: {fromSiteId: siteId, userId},
  }[trouble];
  return {trouble, move, key: [trouble, ...Object.values(move ?? {})].join()};
}

/** Every shift to come that can't be worked as it is planned, by cause. */
export default function ShiftsToFixScreen({navigation}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const {users, sites} = useSelector(selectPlanTeam);
  const shifts = useSelector(state => selectShiftsToFix(state, now));
  const [moving, setMoving] = useState(null);
  const sections = [
    ...groupBy(shifts, shift => groupOf(shift).key).values(),
  ].map(data => ({
    ...groupOf(data[0]),
    data,
  }));

  function renderHeading({section: {trouble, move}}) {
    const names = {
      name: users[move?.userId]?.name,
      site: sites[move?.fromSiteId]?.name,
    };
    return (
      <View style={styles.heading}>
        <SectionTitle
          title={t(`schedule.reason.${trouble}`)}
          action={
            move && {
              label: t('schedule.fix.move'),
              onPress: () => setMoving(move),
            }
          }
        />
        <Text variant="note" color="secondary">
          {t(`schedule.fix.advice.${trouble}`, names)}
        </Text>
      </View>
    );
  }

  return (
    <>
      <Screen
        title={t('schedule.fix.title')}
        subtitle={
          shifts.length > 0 &&
          t('timesheets.amounts.shifts', {count: shifts.length})
        }
        contentStyle={styles.list}
        list={{
          sections,
          renderSectionHeader: renderHeading,
          renderItem: ({item}) => (
            <Card style={styles.card}>
              <ShiftRow
                shift={item}
                onPress={() =>
                  navigation.navigate(ROUTES.SHIFT_FORM, {shiftId: item.id})
                }
              />
            </Card>
          ),
          ListEmptyComponent: (
            <EmptyState
              picture="calendar"
              title={t('schedule.fix.empty')}
              text={t('schedule.fix.emptyText')}
            />
          ),
        }}
      />
      {moving ? (
        <MoveSheet move={moving} onClose={() => setMoving(null)} />
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({space}) => ({
  list: {gap: space.sm},
  heading: {gap: space.xs},
  card: {paddingVertical: 0},
}));

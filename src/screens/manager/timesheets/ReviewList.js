import {groupBy} from '@punchwell/rules/totals';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import EmptyState from '@components/feedback/EmptyState';
import ErrorNotice from '@components/feedback/ErrorNotice';
import NothingOpen from '@components/feedback/NothingOpen';
import Screen from '@components/layout/Screen';
import SectionTitle from '@components/text/SectionTitle';
import Text from '@components/text/Text';
import {DETAIL} from '@constants/layout';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useCan from '@hooks/useCan';
import useJustChanged from '@hooks/useJustChanged';
import ReviewCard from './ReviewCard';
import useSelection from './useSelection';

const GROUPS = ['corrections', 'leave', 'flagged', 'missed', 'routine'];
const REST_MS = 500;

function GroupTitle({group, items, selection}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const choosable = items.filter(item => item.acceptable);
  const allTicked = choosable.every(selection.isTicked);
  const title = t(`timesheets.review.groups.${group}`);
  const label = allTicked
    ? t('timesheets.review.selectNone')
    : t('timesheets.review.selectAll');

  return (
    <View style={styles.title}>
      <SectionTitle
        title={`${title} (${items.flatMap(item => item.shifts ?? item).length})`}
        action={
          choosable.length > 1 && {
            label,
            'aria-label': `${label}: ${title}`,
            onPress: () => selection.tick(choosable, !allTicked),
          }
        }
      />
      {['missed', 'routine'].includes(group) ? (
        <Text variant="caption" color="secondary">
          {t(`timesheets.review.${group}Text`)}
        </Text>
      ) : null}
    </View>
  );
}

export default function ReviewList({frame, items}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const runsPayroll = useCan('runPayroll');
  const selection = useSelection(items);
  const {count, accepting} = selection;
  const resting = useJustChanged(items.length, REST_MS) || accepting.busy;
  const groups = groupBy(items, item => item.group);

  const footer = (
    <>
      <ErrorNotice error={accepting.error} />
      <ButtonRow>
        <Button
          kind="secondary"
          label={t('common.cancel')}
          disabled={accepting.busy}
          onPress={() => {
            selection.tick(items, false);
            accepting.clearError();
          }}
        />
        <Button
          label={selection.label}
          busy={accepting.busy}
          disabled={count === 0}
          onPress={accepting.run}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      {...frame}
      broad
      aside={items.length > 0 && <NothingOpen />}
      asideShare={DETAIL.share}
      footer={(count > 0 || accepting.error) && footer}
      list={{
        sections: GROUPS.filter(key => groups.has(key)).map(key => ({
          key,
          data: groups.get(key),
        })),
        initialNumToRender: 6,
        windowSize: 9,
        renderSectionHeader: ({section}) => (
          <GroupTitle
            group={section.key}
            items={section.data}
            selection={selection}
          />
        ),
        renderItem: ({item}) => (
          <ReviewCard
            item={item}
            resting={resting}
            refusal={selection.refusalOf(item)}
            ticked={selection.isTicked(item)}
            onAccept={() => accepting.run([item])}
            onTick={on => selection.tick([item], on)}
          />
        ),
        ListEmptyComponent: (
          <EmptyState
            picture="done"
            title={t('timesheets.review.empty')}
            text={t('timesheets.review.emptyText')}
            action={
              runsPayroll && {
                label: t('timesheets.review.payroll'),
                onPress: () =>
                  navigate(ROUTES.TEAM_TIMESHEETS, {view: 'payroll'}),
              }
            }
          />
        ),
      }}
    />
  );
}

const useStyles = makeStyles(({space}) => ({
  title: {gap: space.xs, paddingTop: space.xs},
}));

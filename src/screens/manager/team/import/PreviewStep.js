import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import {PINNED_GROWTH} from '@constants/type';
import makeStyles from '@hooks/makeStyles';
import useAction from '@hooks/useAction';
import {toast} from '@utils/toast';
import {joinFacts} from '@utils/wording';
import FilterPills from '../people/FilterPills';
import PreviewOptions from './PreviewOptions';
import PreviewRow from './PreviewRow';

// What needs a look comes first.
const OUTCOMES = ['skipped', 'changed', 'new', 'unchanged'];

const renderItem = ({item}) => <PreviewRow item={item} />;
const keyOf = ({row}) => String(row);

function groupsOf({people, skipped}) {
  const items = [
    ...skipped.map(row => ({...row, outcome: 'skipped'})),
    ...people.map(person => ({...person, row: person.rows[0]})),
  ];
  const groups = OUTCOMES.map(outcome => [
    outcome,
    items.filter(item => item.outcome === outcome),
  ]);
  return {
    all: groups.flatMap(([, rows]) => rows),
    ...Object.fromEntries(groups),
  };
}

/** Shows what each row of a staff list would do, and saves them all. */
export default function PreviewStep({list, onDone, ...options}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {answer} = list;
  const groups = useMemo(() => groupsOf(answer), [answer]);
  const [filter, setFilter] = useState('all');
  const present = Object.keys(groups).filter(name => groups[name].length > 0);
  const shown = present.includes(filter) ? filter : 'all';
  const count = groups.new.length + groups.changed.length;

  const save = useAction(async () => {
    const saved = await list.save(options.invitation);
    if (saved.skipped.length > answer.skipped.length) {
      await list.choose({});
      setFilter('skipped');
      throw t('peopleImport.moreSkipped');
    }
    toast.success(t('peopleImport.done', {count}));
    onDone();
  });

  const counted = name =>
    t(`peopleImport.counts.${name}`, {
      count: groups[name].length,
    });

  return (
    <Screen
      title={t('peopleImport.title')}
      subtitle={list.source.document?.name}
      onBack={list.startAgain}
      offlineText={t('peopleImport.offline')}
      contentStyle={styles.rows}
      list={{
        data: groups[shown],
        renderItem,
        keyExtractor: keyOf,
        windowSize: 7,
      }}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Text
            variant="caption"
            color="secondary"
            center
            maxFontSizeMultiplier={PINNED_GROWTH}>
            {joinFacts(
              ...['new', 'changed', 'unchanged', 'skipped']
                .filter(name => present.includes(name))
                .map(counted),
            )}
          </Text>
          <Button
            kind={count > 0 ? 'primary' : 'secondary'}
            label={
              count > 0
                ? t('peopleImport.save', {count})
                : t('peopleImport.nothing')
            }
            busy={save.busy || list.isReading}
            onPress={count > 0 ? save.run : onDone}
          />
        </>
      }>
      <PreviewOptions
        {...options}
        list={list}
        onSites={siteIds => list.choose({siteIds}).catch(toast.error)}
      />
      {present.length > 2 ? (
        <FilterPills
          value={shown}
          onChange={setFilter}
          options={present.map(value => ({
            value,
            label: `${t(`peopleImport.filters.${value}`)} · ${groups[value].length}`,
          }))}
        />
      ) : null}
    </Screen>
  );
}

const useStyles = makeStyles(({space}) => ({rows: {gap: space.sm}}));

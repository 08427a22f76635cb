import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Avatar from '@components/badges/Avatar';
import FactRow from '@components/cards/FactRow';
import ListRow from '@components/cards/ListRow';
import ClosedDateNotice from '@components/feedback/ClosedDateNotice';
import Notice from '@components/feedback/Notice';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import useFormats from '@hooks/useFormats';
import usePeople from '@hooks/usePeople';
import {changeTexts} from '@utils/hoursWording';
import {joinFacts} from '@utils/wording';

/** Shows what `changes` of rules would do to the hours recorded since `from`, before anything is saved. */
export default function PreviewSheet({
  from,
  changes,
  people,
  mealDays,
  ...sheet
}) {
  const {t} = useTranslation();
  const f = useFormats();
  const everyone = usePeople().people;
  const effects = new Map(people.map(({userId, hours}) => [userId, hours]));
  const difference = hours => joinFacts(...changeTexts(t, f, hours));

  return (
    <ConfirmSheet
      visible
      {...sheet}
      icon="calculator-variant-outline"
      tone="yellow"
      title={
        from
          ? t('payRules.preview.title', {date: f.date(from)})
          : t('payRules.preview.titleAll')
      }
      confirmLabel={t('payRules.preview.recalculate')}
      list={{
        data: everyone.filter(({id}) => effects.has(id)),
        renderItem: ({item: person}) => (
          <ListRow
            left={<Avatar user={person} />}
            label={f.name(person)}
            detail={
              difference(effects.get(person.id)) ||
              t('payRules.preview.sameTotal')
            }
          />
        ),
      }}>
      <View>
        {changes.map(change => (
          <FactRow key={change.label} {...change} />
        ))}
      </View>
      {people.length > 0 ? (
        <Notice
          tone="yellow"
          title={t('payRules.preview.affected', {count: people.length})}
          text={difference(people.flatMap(({hours}) => hours))}
        />
      ) : (
        <Notice tone="green" text={t('payRules.preview.unaffected')} />
      )}
      {people.length > 0 ? <ClosedDateNotice dates={[from]} /> : null}
      {mealDays ? (
        <Notice
          tone="yellow"
          icon="silverware-fork-knife"
          text={t('meals.found', {count: mealDays})}
        />
      ) : null}
    </ConfirmSheet>
  );
}

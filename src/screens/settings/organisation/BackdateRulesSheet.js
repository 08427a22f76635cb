import {weekOf} from '@punchwell/rules/payRules';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Avatar from '@components/badges/Avatar';
import FactRow from '@components/cards/FactRow';
import ListRow from '@components/cards/ListRow';
import Notice from '@components/feedback/Notice';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import useFormats from '@hooks/useFormats';
import {selectOrg, selectUsers} from '@redux/selectors';
import {netChange, payChangeText} from '@utils/wording';
import {ruleChanges} from './ruleWording';

/** Shows what `rules` would do to hours already recorded, before anything is changed. */
export default function BackdateRulesSheet({rules, people, ...sheet}) {
  const {t} = useTranslation();
  const f = useFormats();
  const org = useSelector(selectOrg);
  const users = useSelector(selectUsers);
  const {from} = weekOf(org, rules.fromWeek);
  const nameOf = ({userId}) => f.name(users[userId]);
  const byName = [...people].sort((a, b) => nameOf(a).localeCompare(nameOf(b)));
  const replaced = [...org.pastRules.filter(({until}) => until >= from), org];

  return (
    <ConfirmSheet
      visible
      {...sheet}
      icon="calculator-variant-outline"
      tone="yellow"
      title={t('timesheets.org.previewTitle', {date: f.date(from)})}
      confirmLabel={t('timesheets.org.recalculate')}>
      <View>
        {ruleChanges(t, f, replaced, rules).map(change => (
          <FactRow key={change.label} {...change} />
        ))}
      </View>
      {people.length > 0 ? (
        <Notice
          tone="yellow"
          title={t('timesheets.org.affected', {count: people.length})}
          text={payChangeText(t, f, netChange(people))}
        />
      ) : (
        <Notice tone="green" text={t('timesheets.org.unaffected')} />
      )}
      <View>
        {byName.map(effect => (
          <ListRow
            key={effect.userId}
            left={<Avatar user={users[effect.userId]} />}
            label={nameOf(effect)}
            detail={
              payChangeText(t, f, effect) || t('timesheets.org.sameTotal')
            }
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}

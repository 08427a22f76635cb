import {sumHours} from '@punchwell/rules/payCodes';
import {firstOpenPeriod, isClosedDate} from '@punchwell/rules/payPeriods';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Avatar from '@components/badges/Avatar';
import FactRow from '@components/cards/FactRow';
import ListRow from '@components/cards/ListRow';
import Notice from '@components/feedback/Notice';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import {selectOrg, selectUsers} from '@redux/selectors';
import {lineText} from '@utils/hoursWording';
import {joinFacts, signedDuration} from '@utils/wording';

/** Shows what `changes` of rules would do to the hours recorded since `from`, before anything is saved. */
export default function PreviewSheet({from, changes, people, ...sheet}) {
  const {t} = useTranslation();
  const f = useFormats();
  const org = useSelector(selectOrg);
  const users = useSelector(selectUsers);
  const nameOf = ({userId}) => f.name(users[userId]);
  const byName = [...people].sort((a, b) => nameOf(a).localeCompare(nameOf(b)));
  const signed = minutes => signedDuration(f, minutes);
  const difference = hours =>
    joinFacts(...hours.map(line => lineText(t, line, signed)));
  const adjusted = from && isClosedDate(org, from) && firstOpenPeriod(org);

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
      confirmLabel={t('payRules.preview.recalculate')}>
      <View>
        {changes.map(change => (
          <FactRow key={change.label} {...change} />
        ))}
      </View>
      {people.length > 0 ? (
        <Notice
          tone="yellow"
          title={t('payRules.preview.affected', {count: people.length})}
          text={difference(sumHours(people.flatMap(({hours}) => hours)))}>
          {adjusted ? (
            <Text variant="caption">
              {t('payRules.preview.adjusted', {
                period: f.dateRange(adjusted.from, adjusted.to),
              })}
            </Text>
          ) : null}
        </Notice>
      ) : (
        <Notice tone="green" text={t('payRules.preview.unaffected')} />
      )}
      <View>
        {byName.map(effect => (
          <ListRow
            key={effect.userId}
            left={<Avatar user={users[effect.userId]} />}
            label={nameOf(effect)}
            detail={difference(effect.hours) || t('payRules.preview.sameTotal')}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}

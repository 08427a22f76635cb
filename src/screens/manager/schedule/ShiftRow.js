import {workDateOf} from '@punchwell/rules/payRules';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Avatar from '@components/badges/Avatar';
import Chips from '@components/badges/Chips';
import ListRow from '@components/cards/ListRow';
import Text from '@components/text/Text';
import useFormatsOn from '@hooks/useFormatsOn';
import useWorkName from '@hooks/useWorkName';
import {selectOrg, selectUsers} from '@redux/selectors';
import {joinFacts} from '@utils/wording';

/** A shift in a list of several people's. */
export default function ShiftRow({shift, ...props}) {
  const {t} = useTranslation();
  const date = workDateOf(useSelector(selectOrg), shift.start);
  const f = useFormatsOn(date);
  const person = useSelector(selectUsers)[shift.userId];
  const nameOf = useWorkName();
  return (
    <ListRow
      left={<Avatar user={person} size={36} />}
      label={f.name(person)}
      detail={joinFacts(f.day(date), f.timeRange(shift.start, shift.end))}
      {...props}>
      <Text variant="caption" color="secondary">
        {nameOf(shift)}
      </Text>
      <Chips chips={[shift.draft && {label: t('schedule.draft')}]} />
    </ListRow>
  );
}

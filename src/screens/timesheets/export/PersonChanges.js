import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Avatar from '@components/badges/Avatar';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import {selectUsers} from '@redux/selectors';
import Chips from '../Chips';
import {netChange, payChangeText} from '../wording';

/** How one person's days differ from an export, and with `isOwed`, what is left to pay. */
export default function PersonChanges({changes, isOwed}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {push} = useNavigation();
  const [{userId}] = changes;
  const person = useSelector(state => selectUsers(state)[userId]);
  const owed =
    isOwed &&
    payChangeText(t, f, netChange(changes.filter(({settledAt}) => !settledAt)));

  const open = ({entryIds, workDate}) =>
    entryIds.length === 1
      ? push(ROUTES.ENTRY_DETAIL, {entryId: entryIds[0]})
      : push(ROUTES.PERSON_TIMESHEET, {userId, date: workDate});

  return (
    <RowGroup>
      <ListRow left={<Avatar user={person} />} label={f.name(person)}>
        {owed ? (
          <Text variant="strong">
            {t('timesheets.past.toPay', {amounts: owed})}
          </Text>
        ) : null}
      </ListRow>
      {changes.map(change => (
        <ListRow
          key={change.workDate + change.settledAt}
          label={f.day(change.workDate)}
          detail={payChangeText(t, f, change)}
          onPress={() => open(change)}>
          <Chips
            chips={[
              change.settledAt && {
                tone: 'green',
                label: t('timesheets.past.paid', {
                  date: f.dayMonth(change.settledAt),
                }),
              },
              isOwed &&
                change.alsoIn && {
                  tone: 'yellow',
                  label: t('timesheets.past.alsoIn'),
                },
            ]}
          />
        </ListRow>
      ))}
    </RowGroup>
  );
}

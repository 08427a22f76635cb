import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Avatar from '@components/badges/Avatar';
import Chips from '@components/badges/Chips';
import FactRow from '@components/cards/FactRow';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import {selectUsers} from '@redux/selectors';
import {decimalText, netChange, payChangeText} from '@utils/wording';

function Owed({workedMin, overtimeMin, sickDays}) {
  const {t} = useTranslation();
  const amounts = {
    regular: workedMin - overtimeMin,
    overtime: overtimeMin,
    sickDays,
  };
  return Object.entries(amounts)
    .filter(([, amount]) => amount !== 0)
    .map(([name, amount]) => (
      <FactRow
        key={name}
        strong
        label={t(`timesheets.past.owed.${name}`)}
        value={
          (amount > 0 ? '+' : '−') +
          (name === 'sickDays'
            ? Math.abs(amount)
            : decimalText(t, Math.abs(amount)))
        }
      />
    ));
}

/** How one person's days differ from an export, and with `isOwed`, what is left to pay. */
export default function PersonChanges({changes, isOwed}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {push} = useNavigation();
  const [{userId}] = changes;
  const person = useSelector(state => selectUsers(state)[userId]);
  const unpaid = changes.filter(({settledAt}) => isOwed && !settledAt);

  const open = ({entryIds, workDate}) =>
    entryIds.length === 1
      ? push(ROUTES.ENTRY_DETAIL, {entryId: entryIds[0]})
      : push(ROUTES.PERSON_TIMESHEET, {userId, date: workDate});

  return (
    <RowGroup>
      <View style={styles.head}>
        <ListRow left={<Avatar user={person} />} label={f.name(person)} />
        <Owed {...netChange(unpaid)} />
      </View>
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

const styles = StyleSheet.create({head: {paddingBottom: 6}});

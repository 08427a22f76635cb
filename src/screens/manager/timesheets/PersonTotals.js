import {PAID_TYPES} from '@punchwell/rules/leave';
import {minutesOf} from '@punchwell/rules/payCodes';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Avatar from '@components/badges/Avatar';
import Chips from '@components/badges/Chips';
import Card from '@components/cards/Card';
import Row from '@components/layout/Row';
import NameLine from '@components/text/NameLine';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import {extraChips} from '@utils/hoursWording';
import {joinFacts} from '@utils/wording';

function PersonTotals({
  person,
  date,
  entries,
  workedMin,
  hours = [],
  sickDays,
  isClockedIn,
  toReview,
}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const leaveMin = minutesOf(hours, PAID_TYPES);

  return (
    <Card
      onPress={() =>
        navigate(ROUTES.PERSON_TIMESHEET, {userId: person.id, date})
      }>
      <Row gap="md" style={styles.top}>
        <Avatar user={person} />
        <View style={styles.texts}>
          <NameLine user={person}>
            {entries > 0 ? (
              <Text variant="strong">{f.duration(workedMin)}</Text>
            ) : null}
          </NameLine>
          <Text variant="caption" color="secondary">
            {joinFacts(
              entries && t('timesheets.amounts.shifts', {count: entries}),
              sickDays && t('timesheets.amounts.sickDays', {count: sickDays}),
              leaveMin && t('leave.amount', {length: f.duration(leaveMin)}),
              isClockedIn && t('timesheets.chips.open'),
            ) || t('timesheets.team.noHours')}
          </Text>
          <Chips
            chips={[
              ...extraChips(t, f, hours),
              toReview && {
                tone: 'yellow',
                label: t('timesheets.team.toReview', {number: toReview}),
              },
            ]}
          />
        </View>
      </Row>
    </Card>
  );
}

export default memo(PersonTotals);

const styles = StyleSheet.create({
  top: {alignItems: 'flex-start'},
  texts: {flex: 1},
});

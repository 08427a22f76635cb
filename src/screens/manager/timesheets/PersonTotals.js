import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Avatar from '@components/badges/Avatar';
import Card from '@components/cards/Card';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import Chips from '@screens/timesheets/Chips';
import {joinFacts} from '@screens/timesheets/wording';

function PersonTotals({
  person,
  date,
  entries = 0,
  workedMin = 0,
  overtimeMin,
  sickDays,
  isClockedIn,
  toReview,
}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();

  return (
    <Card
      onPress={() =>
        navigate(ROUTES.PERSON_TIMESHEET, {userId: person.id, date})
      }>
      <Row gap="md" style={styles.top}>
        <Avatar user={person} />
        <View style={styles.texts}>
          <Row spread wrap style={styles.line}>
            <Text variant="value" style={styles.name}>
              {f.name(person)}
            </Text>
            <Text variant="strong" color={entries > 0 ? 'text' : 'secondary'}>
              {f.duration(workedMin)}
            </Text>
          </Row>
          <Text variant="caption" color="secondary">
            {joinFacts(
              t('timesheets.amounts.shifts', {count: entries}),
              sickDays && t('timesheets.amounts.sickDays', {count: sickDays}),
            )}
          </Text>
          <Chips
            chips={[
              overtimeMin && {
                tone: 'violet',
                label: t('timesheets.amounts.overtime', {
                  length: f.duration(overtimeMin),
                }),
              },
              toReview && {
                tone: 'yellow',
                label: t('timesheets.team.toReview', {number: toReview}),
              },
              isClockedIn && {tone: 'blue', label: t('timesheets.chips.open')},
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
  line: {rowGap: 0},
  name: {flexShrink: 1},
});

import {minutesOf} from '@punchwell/rules/payCodes';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Avatar from '@components/badges/Avatar';
import Chips from '@components/badges/Chips';
import Card from '@components/cards/Card';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import NameLine from '@components/text/NameLine';
import Quote from '@components/text/Quote';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import {shareChips} from '../answerLooks';
import {causesText, changeText, hoursTexts} from '../wording';

const ADJUSTMENTS_SHOWN = 2;

function PersonPay({person, from, share: {totals, adjustments, answer}}) {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  const {navigate} = useNavigation();
  const more = adjustments.length - ADJUSTMENTS_SHOWN;

  return (
    <Card
      onPress={() => navigate(ROUTES.PERSON_PAY, {userId: person.id, from})}>
      <Row gap="md" style={styles.top}>
        <Avatar user={person} />
        <View style={styles.texts}>
          <NameLine user={person}>
            <Text variant="strong">{f.duration(minutesOf(totals))}</Text>
          </NameLine>
          <View style={styles.codes}>
            {hoursTexts(t, f, totals).map(text => (
              <Text key={text} variant="caption" color="secondary">
                {text}
              </Text>
            ))}
          </View>
          <Chips chips={shareChips(t, {totals, answer})} />
        </View>
      </Row>
      <Quote text={answer?.status === 'disputed' && answer.note} />
      {adjustments.length > 0 ? <Divider /> : null}
      {adjustments.slice(0, ADJUSTMENTS_SHOWN).map(adjustment => (
        <View key={adjustment.date}>
          <Text variant="note">{changeText(t, f, adjustment.hours)}</Text>
          <Text variant="caption" color="secondary">
            {t('payroll.adjustmentFor', {
              day: f.day(adjustment.date),
              causes: causesText(t, adjustment),
            })}
          </Text>
        </View>
      ))}
      {more > 0 ? (
        <Text variant="caption" color="secondary">
          {t('payroll.moreAdjustments', {count: more})}
        </Text>
      ) : null}
    </Card>
  );
}

export default memo(PersonPay);

const useStyles = makeStyles(({space}) => ({
  top: {alignItems: 'flex-start'},
  texts: {flex: 1},
  codes: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md},
}));

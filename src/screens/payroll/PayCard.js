import {minutesOf, sumHours, withBasicCodes} from '@punchwell/rules/payCodes';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '@components/cards/Card';
import HoursByCode from '@components/cards/HoursByCode';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import {decimalText} from '@utils/wording';
import {changeText} from './wording';

/** What `lines` come to, by code and in decimal hours as on a payslip. They include `adjustments`. */
export default function PayCard({label, lines, adjustments, notes = []}) {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  const total = minutesOf(lines);
  const adjusted =
    sumHours(adjustments).length > 0 &&
    t('payroll.includes', {change: changeText(t, f, adjustments)});

  return (
    <Card>
      <Row wrap spread style={styles.head}>
        <View
          accessible
          role="group"
          aria-label={`${label}: ${f.duration(total)}`}
          style={styles.total}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant="figure">{f.duration(total)}</Text>
        </View>
        <Text variant="note" color="secondary" style={styles.decimal}>
          {decimalText(t, total)}
        </Text>
      </Row>
      <Divider />
      <View>
        <HoursByCode
          hours={withBasicCodes(sumHours(lines))}
          format={minutes => decimalText(t, minutes)}
        />
      </View>
      {[adjusted, ...notes].filter(Boolean).map(note => (
        <Text key={note} variant="caption" color="secondary">
          {note}
        </Text>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({space}) => ({
  head: {alignItems: 'flex-end', rowGap: 0},
  total: {maxWidth: '100%'},
  decimal: {marginBottom: space.xs},
}));

import {minutesOf, sumHours} from '@punchwell/rules/payCodes';
import {filedHours, filedMinutes} from '@punchwell/rules/periodPay';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '@components/cards/Card';
import HoursByCode from '@components/cards/HoursByCode';
import Divider from '@components/layout/Divider';
import Text from '@components/text/Text';
import TotalFigure from '@components/text/TotalFigure';
import useFormats from '@hooks/useFormats';
import {decimalText} from '@utils/wording';
import {changeText} from './wording';

/** What `lines` come to, by code and in decimal hours as on a payslip. They include `adjustments`. */
export default function PayCard({label, lines, adjustments, notes = []}) {
  const {t} = useTranslation();
  const f = useFormats();
  const adjusted =
    sumHours(adjustments).length > 0 &&
    t('payroll.includes', {change: changeText(t, f, adjustments)});
  const footnotes = [adjusted, ...notes].filter(Boolean);

  return (
    <Card>
      <TotalFigure
        label={label}
        minutes={minutesOf(lines)}
        filed={filedMinutes(lines)}
      />
      <Divider />
      <View>
        <HoursByCode
          hours={filedHours(lines)}
          format={minutes => decimalText(t, f, minutes)}
        />
      </View>
      {footnotes.length > 0 ? (
        <View>
          {footnotes.map(note => (
            <Text key={note} variant="caption" color="secondary">
              {note}
            </Text>
          ))}
        </View>
      ) : null}
    </Card>
  );
}

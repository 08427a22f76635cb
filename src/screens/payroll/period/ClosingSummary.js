import {filedHours, filedMinutes} from '@punchwell/rules/periodPay';
import {groupByPerson} from '@punchwell/rules/totals';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import FactRow from '@components/cards/FactRow';
import HoursByCode from '@components/cards/HoursByCode';
import Cautions from '@components/feedback/Cautions';
import Notice from '@components/feedback/Notice';
import Divider from '@components/layout/Divider';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import {useFileCheckQuery} from '@redux/endpoints/payroll';
import {selectOrg} from '@redux/selectors';
import {decimalText} from '@utils/wording';
import ByHand from '../file/ByHand';
import Difference from './Difference';
import {doubtGroups} from './doubtGroups';

/** All that someone should know before closing a period. */
export default function ClosingSummary({period, isEarly}) {
  const {t} = useTranslation();
  const f = useFormats();
  const format = useSelector(state => selectOrg(state).payrollFormat);
  const {from, to, version, totals, negativeTotals} = period;
  // With `version`, new figures are checked anew.
  const check = useFileCheckQuery({from, format, version}, {skip: !format});
  const decimal = minutes => decimalText(t, f, minutes);

  return (
    <>
      <Text color="secondary">
        {t('payroll.close.text', {range: f.dateRange(from, to)})}
      </Text>
      {isEarly ? (
        <Notice tone="yellow" text={t('payroll.close.early')} />
      ) : null}
      <Cautions
        title={t('payroll.doubts.title')}
        lines={doubtGroups(period).map(([kind, {length: count}]) =>
          t(`payroll.doubts.${kind}`, {count}),
        )}
      />
      <Card outlined>
        <View>
          <HoursByCode hours={filedHours(totals)} format={decimal} />
        </View>
        <Divider />
        <FactRow
          strong
          label={t('payroll.close.people', {count: groupByPerson(totals).size})}
          value={decimal(filedMinutes(totals))}
        />
      </Card>
      <ByHand totals={check.currentData?.byHand ?? negativeTotals} />
      {period.superseded.length > 0 ? (
        <Difference difference={period.difference} />
      ) : null}
    </>
  );
}

import {useTranslation} from 'react-i18next';
import useFormats from '@hooks/useFormats';
import useToday from '@hooks/useToday';
import PayCard from '../PayCard';

export default function PeriodSummary({period, headCount}) {
  const {t} = useTranslation();
  const f = useFormats();
  const hasEnded = period.to < useToday();
  const {closedAt, closedByName, warningCount, confirmations} = period;
  const confirmed = confirmations.filter(({status}) => status === 'confirmed');

  return (
    <PayCard
      label={closedAt ? t('payroll.closedTotal') : t('payroll.toPay')}
      lines={period.totals}
      adjustments={period.adjustments.flatMap(({hours}) => hours)}
      notes={[
        hasEnded &&
          headCount > 0 &&
          t('payroll.confirmedBy', {number: confirmed.length, of: headCount}),
        closedAt &&
          t('payroll.closedBy', {
            name: f.carriedName(closedByName) ?? t('common.someone'),
            when: f.dayTime(closedAt),
          }),
        closedAt &&
          warningCount > 0 &&
          t('payroll.closedDespite', {count: warningCount}),
      ]}
    />
  );
}

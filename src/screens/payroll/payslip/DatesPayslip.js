import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Screen from '@components/layout/Screen';
import useToday from '@hooks/useToday';
import {selectOrg, selectUserId} from '@redux/selectors';
import {periodsAround} from '@screens/timesheets/export/periods';
import RangeFields from '@screens/timesheets/export/RangeFields';
import RangeTotals from './RangeTotals';

/** My hours between any two dates, for a payslip that no pay period here covers. */
export default function DatesPayslip({dates, ...screen}) {
  const {t} = useTranslation();
  const userId = useSelector(selectUserId);
  const periods = periodsAround(useSelector(selectOrg), useToday());
  const [range, setRange] = useState(dates);
  const isBackwards = range.to < range.from;

  return (
    <Screen plain {...screen}>
      <RangeFields
        periods={periods}
        range={range}
        error={isBackwards && t('payroll.payslip.backwards')}
        onChange={setRange}
      />
      {isBackwards ? null : <RangeTotals range={{...range, userId}} />}
    </Screen>
  );
}

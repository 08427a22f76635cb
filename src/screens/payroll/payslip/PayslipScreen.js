import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useToday from '@hooks/useToday';
import {selectMyPeriods} from '@redux/payrollSelectors';
import PeriodStepper from '../PeriodStepper';
import DatesPayslip from './DatesPayslip';
import PeriodPayslip from './PeriodPayslip';

/** My hours in the period at `from`, or else in the one that ended last. With `dates`, between any two days. */
export default function PayslipScreen({navigation, route}) {
  const {from, dates} = route.params ?? {};
  const {t} = useTranslation();
  const today = useToday();
  const periods = useSelector(state => selectMyPeriods(state, today));
  const title = t('timesheets.week.payslip');
  if (dates) return <DatesPayslip title={title} dates={dates} />;

  const period =
    periods.find(each => each.from === from) ??
    periods.findLast(({to}) => to < today) ??
    periods[0];

  return (
    <PeriodPayslip
      title={title}
      period={period}
      stepper={
        <PeriodStepper
          periods={periods}
          period={period}
          onChange={next => navigation.setParams({from: next})}
        />
      }
    />
  );
}

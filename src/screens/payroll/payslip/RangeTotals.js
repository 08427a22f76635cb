import {WORKED_CODES, withBasicCodes} from '@punchwell/rules/payCodes';
import {filedMinutes} from '@punchwell/rules/periodPay';
import {totalsOf} from '@punchwell/rules/totals';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import FactRow from '@components/cards/FactRow';
import HoursByCode from '@components/cards/HoursByCode';
import NotLoaded from '@components/feedback/NotLoaded';
import Divider from '@components/layout/Divider';
import useFormats from '@hooks/useFormats';
import useRecordRange from '@hooks/useRecordRange';
import {selectMyLeave} from '@redux/leaveSelectors';
import {selectMyEntries} from '@redux/punchSelectors';
import {datedWithin} from '@redux/timesheetSelectors';
import {decimalText} from '@utils/wording';

const isWorked = ({code}) => WORKED_CODES.includes(code);

/** My own hours between two dates, as a payslip lists them, once the phone holds them all. */
export default function RangeTotals({range}) {
  const {t} = useTranslation();
  const f = useFormats();
  const entries = useSelector(selectMyEntries);
  const leave = useSelector(selectMyLeave);
  const loading = useRecordRange(range);
  if (!loading.isHere) return <NotLoaded query={loading} />;

  const totals = totalsOf(
    entries.filter(datedWithin(range)),
    leave.filter(datedWithin(range)),
  );
  const hours = withBasicCodes(totals.hours);
  const format = minutes => decimalText(t, f, minutes);

  return (
    <Card outlined>
      <HoursByCode hours={hours.filter(isWorked)} format={format} />
      <Divider />
      <FactRow
        strong
        label={t('timesheets.worked')}
        value={format(filedMinutes(hours, WORKED_CODES))}
      />
      <HoursByCode
        hours={hours.filter(line => !isWorked(line))}
        format={format}
      />
      {totals.sickDays > 0 ? (
        <FactRow label={t('timesheets.sickDays')} value={totals.sickDays} />
      ) : null}
    </Card>
  );
}

import {firstOpenPeriod, isClosedDate} from '@punchwell/rules/payPeriods';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useFormats from '@hooks/useFormats';
import {selectOrg} from '@redux/selectors';
import Notice from './Notice';

/** Says which period will pay for a change, if any of its `dates` has been paid already. */
export default function ClosedDateNotice({dates}) {
  const {t} = useTranslation();
  const f = useFormats();
  const org = useSelector(selectOrg);
  if (!dates.some(date => date && isClosedDate(org, date))) return null;

  const {from} = firstOpenPeriod(org);
  return (
    <Notice
      icon="calendar-lock-outline"
      text={t('payroll.closedDate', {date: f.dayMonth(from)})}
    />
  );
}

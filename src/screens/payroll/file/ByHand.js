import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Cautions from '@components/feedback/Cautions';
import useFormats from '@hooks/useFormats';
import {selectJobs} from '@redux/jobSelectors';
import {selectUsers} from '@redux/selectors';
import {decimalText, joinFacts} from '@utils/wording';

/** The totals that a vendor's file can't carry. Draws nothing without any. */
export default function ByHand({totals}) {
  const {t} = useTranslation();
  const f = useFormats();
  const users = useSelector(selectUsers);
  const jobs = useSelector(selectJobs);

  return (
    <Cautions
      title={t('payroll.byHand.title')}
      lines={totals.map(({userId, code, jobId, minutes}) =>
        joinFacts(
          f.name(users[userId]),
          jobs[jobId]?.name,
          `${t(`payCodes.${code}`)}: ${decimalText(t, f, minutes)}`,
        ),
      )}
    />
  );
}

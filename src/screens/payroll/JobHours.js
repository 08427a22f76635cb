import {groupBy} from '@punchwell/rules/totals';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import useFormats from '@hooks/useFormats';
import {selectJobs} from '@redux/jobSelectors';
import {joinFacts} from '@utils/wording';
import {hoursTexts} from './wording';

/** One person's `lines` by job, if they had more than one: each may have its own rate. */
export default function JobHours({lines}) {
  const {t} = useTranslation();
  const f = useFormats();
  const jobs = useSelector(selectJobs);
  const groups = [...groupBy(lines, line => line.jobId)];

  return groups.filter(([jobId]) => jobId).length > 1 ? (
    <RowGroup title={t('payroll.byJob')}>
      {groups.map(([jobId, own]) => (
        <ListRow
          key={jobId}
          label={jobs[jobId]?.name ?? t('payroll.noJob')}
          detail={joinFacts(...hoursTexts(t, f, own))}
        />
      ))}
    </RowGroup>
  ) : null;
}

import {payLines} from '@punchwell/rules/payLines';
import {sharesBy} from '@punchwell/rules/shares';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectJobs} from '@redux/jobSelectors';
import {selectSites} from '@redux/selectors';

/** How entries' hours divide by job and by site, as `{by, shares}`, wherever there is more than one. */
export default function useShares(entries) {
  const {t} = useTranslation();
  const jobs = useSelector(selectJobs);
  const sites = useSelector(selectSites);

  return useMemo(() => {
    const lines = payLines({entries});
    const named = (field, records, none) =>
      sharesBy(field, lines).map(share => ({
        ...share,
        name: records[share.id]?.name ?? none,
      }));
    return [
      {by: 'job', shares: named('jobId', jobs, t('jobs.none'))},
      {by: 'site', shares: named('siteId', sites, t('timesheets.noSite'))},
    ].filter(({shares}) => shares.length > 1);
  }, [entries, jobs, sites, t]);
}

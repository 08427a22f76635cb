import {useSelector} from 'react-redux';
import {selectJobs} from '@redux/jobSelectors';
import {selectSites} from '@redux/selectors';
import {joinFacts} from '@utils/wording';

/** Gives the function that names an entry's or a shift's job, if it has one, and its site. */
export default function useWorkName() {
  const jobs = useSelector(selectJobs);
  const sites = useSelector(selectSites);
  return ({jobId, siteId}) => joinFacts(jobs[jobId]?.name, sites[siteId]?.name);
}

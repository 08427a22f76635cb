import {shallowEqual, useSelector} from 'react-redux';
import useWorkName from '@hooks/useWorkName';
import {
  selectHasSeveralJobs,
  selectHasSeveralSites,
} from '@redux/planSelectors';
import {selectPlanOf} from '@redux/scheduleSelectors';
import {joinFacts} from '@utils/wording';
import {briefNames} from './briefNames';

/** Gives a shift's `[job, site]`. Each is empty unless there are several, and so is the site on show. */
export function useTellingNames(shownSiteId) {
  const nameOf = useWorkName();
  const hasJobs = useSelector(selectHasSeveralJobs);
  const hasSites = useSelector(selectHasSeveralSites);
  return ({jobId, siteId}) => [
    hasJobs ? nameOf({jobId}) : '',
    hasSites && siteId !== shownSiteId ? nameOf({siteId}) : '',
  ];
}

/** A row's jobs, or its sites: the `key` that spells them out, and `briefs` for them if they vary. */
function keyTo(ofEachShift) {
  const distinct = [...new Set(ofEachShift)];
  const names = distinct.filter(Boolean);
  const briefs = distinct.length > 1 ? briefNames(names) : new Map();
  const spelt = name => {
    const brief = briefs.get(name) ?? name;
    return name.includes(brief) ? name : `${name} (${brief})`;
  };
  return {key: names.map(spelt).join(', '), briefs};
}

/**
 * A phone's cells are too narrow for names. So the week's `work` is said in full, once, and
 * `briefs(shift)` gives a short word for whichever of its job and site changes during the week.
 */
export default function useRowWork(person, week, shownSiteId) {
  const namesOf = useTellingNames(shownSiteId);
  const shifts = useSelector(
    state => selectPlanOf(state, person.id).filter(week.holds),
    shallowEqual,
  );
  const named = shifts.map(namesOf);
  const jobs = keyTo(named.map(([job]) => job));
  const sites = keyTo(named.map(([, site]) => site));
  return {
    work: joinFacts(jobs.key, sites.key),
    briefs(shift) {
      const [job, site] = namesOf(shift);
      return [jobs.briefs.get(job), sites.briefs.get(site)];
    },
  };
}

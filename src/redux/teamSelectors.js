import {EVERYONE, clocksIn, reachOf} from '@punchwell/rules/access';
import {createSelector} from '@reduxjs/toolkit';
import {selectMe, selectSites, selectUsers} from './selectors';

const collator = new Intl.Collator(undefined, {numeric: true});
export const byName = (a, b) => collator.compare(a.name, b.name);

const worksAcrossSites = person => reachOf(person, 'seeHours') === EVERYONE;

export const usesClock = person => person.active && clocksIn(person);

/** Everyone who has an account, by name, with the deactivated last. */
export const selectTeam = createSelector([selectUsers], users =>
  Object.values(users)
    .filter(user => !user.erasedAt)
    .sort((a, b) => b.active - a.active || byName(a, b)),
);

/** Every site, by name, with the retired last. */
export const selectSiteList = createSelector([selectSites], sites =>
  Object.values(sites).sort((a, b) => a.retired - b.retired || byName(a, b)),
);

export const selectOpenSites = createSelector([selectSiteList], sites =>
  sites.filter(site => !site.retired),
);

/** The open sites that I oversee: all of them, or a supervisor's own. */
export const selectOverseenSites = createSelector(
  [selectOpenSites, selectMe],
  (sites, me) =>
    sites.filter(({id}) => worksAcrossSites(me) || me.siteIds.includes(id)),
);

/** How many active people are assigned to each site, by its id. */
export const selectHeadcounts = createSelector([selectTeam], team => {
  const counts = {};
  for (const id of team.flatMap(user => (user.active ? user.siteIds : []))) {
    counts[id] = (counts[id] ?? 0) + 1;
  }
  return counts;
});

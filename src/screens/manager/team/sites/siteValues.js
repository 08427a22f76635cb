import {LIMITS} from '@punchwell/rules/limits';
import {object, string} from 'yup';
import {message, numberIn, parseNumber, requiredText} from '@utils/schemas';
import {formatCoordinates, parseCoordinates} from './coordinates';

const USUAL_RADIUS_M = 100;

export const SITE_SCHEMA = object({
  name: requiredText(LIMITS.name),
  coordinates: string().test((text, {createError}) => {
    const {problem} = parseCoordinates(text);
    return (
      !problem ||
      createError({message: message(`team.site.problems.${problem}`)})
    );
  }),
  radiusM: numberIn(LIMITS.radiusM, {integer: true}),
});

/** The form's values for a site, or for a new one. */
export const valuesOf = (site, people) => ({
  userIds: people
    .filter(({siteIds}) => siteIds.includes(site?.id))
    .map(({id}) => id),
  name: site?.name ?? '',
  coordinates: site ? formatCoordinates(site) : '',
  radiusM: site?.radiusM ?? USUAL_RADIUS_M,
});

/** The fields to send for some or all of the form's checked values. */
export const fieldsOf = ({coordinates, ...rest}) => ({
  ...rest,
  ...parseCoordinates(coordinates).place,
});

/** What the map can draw of half-typed values, or null. */
export function draftOf({coordinates, radiusM}) {
  const {place} = parseCoordinates(coordinates);
  const {min, max} = LIMITS.radiusM;
  const typed = parseNumber(radiusM, {integer: true}) || USUAL_RADIUS_M;
  return place
    ? {id: 'draft', ...place, radiusM: Math.min(Math.max(typed, min), max)}
    : null;
}

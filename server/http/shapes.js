import {extended, mapOf, whole} from './responses.js';
import {boolean, nullable} from './schemas.js';
import {HOURS_SHAPES} from './shapes/hours.js';
import {PERSONAL_SHAPES} from './shapes/personal.js';
import {TEAM_SHAPES} from './shapes/team.js';

/**
 * What the API shows of each table's rows, in answers, sync and live events alike. A new column
 * stays private until it is named here.
 */
export const SHAPES = {...TEAM_SHAPES, ...HOURS_SHAPES, ...PERSONAL_SHAPES};

/** The key under which a shape, and any that extends it, says which kind of record it shows. */
export const RECORD_KIND = Symbol('record kind');
Object.entries(SHAPES).forEach(([kind, shape]) => (shape[RECORD_KIND] = kind));

/** A deletion request as the person whom it is about sees it. */
export const DELETION_RECEIPT = extended('Receipt', SHAPES.deletionRequests, {
  withOrg: boolean,
  formerNumber: nullable(whole),
  counts: nullable(mapOf(whole)),
});

/** Just the fields that a shape names, for a row that leaves in a live event or a file. */
export const inShape = ({properties}, row) =>
  Object.fromEntries(Object.keys(properties).map(name => [name, row[name]]));

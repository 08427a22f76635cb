import {SKIP_REASONS} from '@punchwell/rules/planning';
import {named} from '../../http/responses.js';
import {
  boolean,
  date,
  id,
  instant,
  integer,
  list,
  object,
  oneOf,
} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {copyWeek} from './copy.js';
import {discardDrafts, publishDrafts} from './drafts.js';

const tags = ['Schedule'];
const config = {access: 'editSchedule'};

const selection = more =>
  object({from: date, to: date}, {siteId: id, userId: id, ...more});
const drafts = selection({count: integer()});

const outcome = object({
  shifts: list(SHAPES.shifts),
  skipped: list(
    named('SkippedShift', {
      shiftId: id,
      userId: id,
      siteId: id,
      start: instant,
      end: instant,
      reason: oneOf(SKIP_REASONS),
    }),
  ),
});

const COUNT =
  'With `count`, any other number of drafts is refused as `drafts_changed`.';

export default async function weekRoutes(app, {ctx}) {
  // Each changes only drafts, which no punch reads.
  const inLongWrite =
    change =>
    ({user, body}) =>
      ctx.write(user.orgId, w => change(w, user, body), {isLong: true});

  app.post(
    '/shifts/copy',
    {
      config,
      schema: {
        summary: 'Copies a week’s shifts to another week, as drafts',
        description:
          '`from` and `to` are the first days of the two weeks. Local times stay the same. Sending it again copies nothing twice. `skipPast` leaves out the shifts that would already be over.',
        tags,
        body: selection({skipPast: boolean}),
        response: {200: outcome},
      },
    },
    inLongWrite(copyWeek),
  );

  app.post(
    '/shifts/publish',
    {
      config,
      schema: {
        summary: 'Publishes the drafts that start in a range of dates',
        description: `A draft that nobody could work stays a draft, and is listed in \`skipped\`. ${COUNT}`,
        tags,
        body: drafts,
        response: {200: outcome},
      },
    },
    inLongWrite(publishDrafts),
  );

  app.post(
    '/shifts/discard',
    {
      config,
      schema: {
        summary: 'Deletes the drafts that start in a range of dates',
        description: COUNT,
        tags,
        body: drafts,
        response: {200: object({ids: list(id)})},
      },
    },
    inLongWrite(discardDrafts),
  );
}

import {MINUTE_MS} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {boolean, id, list, object} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';
import {findMissedShifts, markAbsent} from './missedShifts.js';

export default async function attendanceRoutes(app, {ctx}) {
  ctx.jobs.every('find missed shifts', MINUTE_MS, () => findMissedShifts(ctx));

  app.post(
    '/shifts/absences',
    {
      config: {access: 'review'},
      schema: {
        summary:
          'Marks shifts that nobody worked as absent, which takes them out of Review',
        description:
          '`absent: false` takes the mark back. A shift that has turned out worked or on leave is answered as it is, and one on a holiday becomes `leave`. See [Shifts that nobody worked](attendance.md#shifts-that-nobody-worked).',
        tags: ['Schedule'],
        body: object({ids: list(id, LIMITS.acceptIds)}, {absent: boolean}),
        response: {200: object({shifts: list(SHAPES.shifts)})},
      },
    },
    async ({user, body}) => ({shifts: await markAbsent(ctx, user, body)}),
  );
}

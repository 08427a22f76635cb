import {ON_SITE, createCrew, punch} from '../clock/support.js';
import {ok} from '../support/index.js';

export const share = (person, fields) =>
  person.put('/live-position', {...ON_SITE, ...fields});

export const isGone = ({position}) => position === null;

/** A team whose employee is clocked in. */
export async function atWork(server) {
  const crew = await createCrew(server, {employee: {faceCheck: false}});
  const entry = await ok(punch(crew.employee, 'in'));
  return {
    ...crew,
    entry,
    stored: () => crew.rows('livePositions'),
    listed: async () =>
      (await ok(crew.manager.get('/live-positions'))).positions,
  };
}

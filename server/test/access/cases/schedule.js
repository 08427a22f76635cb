import {addDays} from '@punchwell/rules/calendar';
import {ok} from '../../support/index.js';
import {APART, HANDLE, NO, SEE_SCHEDULE, YES} from '../outcomes.js';
import {about, addShift, newShift, rangeCases} from '../records.js';

const addColleaguesShift = async (team, server) =>
  addShift({...team, person: await team.addPerson()}, server);

const addDraft = (team, server) =>
  ok(team.manager.post('/shifts', {...newShift(team, server), draft: true}));

const NOT_THEIRS = {self: APART, employee: APART};

/** A draft is seen, and a whole week is changed, only where the caller may change each shift. */
const SEE_DRAFTS = {
  employee: NOT_THEIRS,
  bookkeeper: NOT_THEIRS,
  supervisor: {
    self: APART,
    employee: YES,
    elsewhere: APART,
    supervisor: APART,
    manager: APART,
  },
  manager: HANDLE.manager,
  outsider: {employee: APART},
};

const HANDLE_ALL = {
  ...SEE_DRAFTS,
  employee: {self: NO, employee: NO},
  bookkeeper: {self: NO, employee: NO},
};

/** The two cases of a route that takes many shifts: one person's, and everyone's. */
const manyCases = (add, bodyOf, shown = ({id}) => id) =>
  [true, false].map(isNamed => ({
    title: isNamed ? 'of one person' : 'of everyone',
    ...about(add, isNamed ? HANDLE : HANDLE_ALL, (shift, team, {clock}) => ({
      shows: shown(shift),
      body: {...bodyOf(clock.now()), ...(isNamed && {userId: shift.userId})},
    })),
  }));

const days = (from, to) => now => ({
  from: addDays(now, from),
  to: addDays(now, to),
});

export default {
  'GET /shifts': [
    ...rangeCases('/shifts?', addShift, SEE_SCHEDULE),
    {
      ...rangeCases('/shifts?', addDraft, SEE_DRAFTS)[1],
      title: 'drafts',
    },
  ],
  'POST /shifts/batch': {
    outcomes: HANDLE,
    arrange: (team, server) => ({body: {shifts: [newShift(team, server)]}}),
  },
  'POST /shifts/copy': manyCases(addShift, days(-3, 4), ({userId}) => userId),
  'POST /shifts/publish': manyCases(addDraft, days(-1, 1)),
  'POST /shifts/discard': manyCases(addDraft, days(-1, 1)),
  'POST /shifts/move': {
    outcomes: HANDLE,
    async arrange(team, server) {
      const {id, userId, siteId: fromSiteId} = await addShift(team, server);
      const {id: siteId} = await team.addSite({name: 'Yard'});
      return {shows: id, body: {userId, fromSiteId, siteId}};
    },
  },
  'POST /shifts': {
    outcomes: HANDLE,
    arrange: (team, server) => ({body: newShift(team, server)}),
  },
  'PATCH /shifts/:id': [
    {
      title: 'taken from the person',
      outcomes: HANDLE,
      arrange: async (team, server) => ({
        path: `/shifts/${(await addShift(team, server)).id}`,
        body: {userId: (await team.addPerson()).id},
      }),
    },
    {
      title: 'handed to the person',
      ...about(addColleaguesShift, HANDLE, ({id}, {person}) => ({
        path: `/shifts/${id}`,
        body: {userId: person.id},
      })),
    },
  ],
  'DELETE /shifts/:id': about(addShift, HANDLE, ({id}) => ({
    path: `/shifts/${id}`,
  })),
};

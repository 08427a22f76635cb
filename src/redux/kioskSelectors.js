import {isLocked} from '@punchwell/rules/lockout';
import {
  BREAK_END,
  BREAK_START,
  CLOCK_IN,
  CLOCK_OUT,
  SWITCH,
} from '@punchwell/rules/punches';
import {groupBy} from '@punchwell/rules/totals';
import {comparable} from '@punchwell/rules/words';
import {createSelector} from '@reduxjs/toolkit';
import {SENDING, SENT, WAITING} from './slices/punches';

export const selectKiosk = state => state.kiosk.about;
export const selectKioskEnding = state => state.kiosk.ending;

const selectOutboxes = state => state.kiosk.outboxes;

const begins = ({clientId, jobId, kind, ask}, person) => ({
  state: 'in',
  entryId: clientId,
  jobId: jobId ?? person.jobId,
  isElsewhere: false,
  startAsked: kind === CLOCK_IN && Boolean(ask),
  endAsked: false,
  forgottenSince: null,
});

const CHANGES = {
  [CLOCK_IN]: begins,
  [SWITCH]: begins,
  [BREAK_START]: () => ({state: 'onBreak'}),
  [BREAK_END]: () => ({state: 'in'}),
  [CLOCK_OUT]: (item, person) => ({
    ...begins(item, person),
    state: 'out',
    entryId: null,
  }),
};

/** A person as the server will list them once their unsent punches have arrived. */
const withUnsent = (person, outbox) =>
  (outbox?.items ?? [])
    .filter(({status}) => [SENDING, WAITING].includes(status))
    .reduce(
      (before, item) => ({...before, ...CHANGES[item.kind](item, before)}),
      person,
    );

export function selectKioskPerson({kiosk: {people, outboxes}}, userId) {
  return people[userId] && withUnsent(people[userId], outboxes[userId]);
}

/** Those who share a name are numbered, in the order in which they were added. */
function withNamesakes(people) {
  const byName = groupBy(people, ({name}) => comparable(name));
  return [...byName.values()].flatMap(same =>
    same.length === 1
      ? same
      : same
          .sort((a, b) => (a.addedAt + a.id < b.addedAt + b.id ? -1 : 1))
          .map((person, i) => ({...person, namesake: i + 1})),
  );
}

const selectPeopleByName = createSelector(
  [state => state.kiosk.people],
  byId => {
    const {compare} = new Intl.Collator();
    return withNamesakes(Object.values(byId)).sort((a, b) =>
      compare(a.name, b.name),
    );
  },
);

export const selectKioskPeople = createSelector(
  [selectPeopleByName, selectOutboxes],
  (people, outboxes) => people.map(each => withUnsent(each, outboxes[each.id])),
);

/** The punches that only this tablet holds, oldest first, each with its `userId`. */
export const selectKioskUnsent = createSelector([selectOutboxes], outboxes =>
  Object.entries(outboxes)
    .flatMap(([userId, {items}]) => items.map(item => ({...item, userId})))
    .filter(({status}) => ![SENDING, SENT].includes(status))
    .sort((a, b) => a.order - b.order),
);

export const selectIsFaceLocked = (state, userId, now) =>
  isLocked(selectOutboxes(state)[userId]?.notes.lock?.serverUntil, now);

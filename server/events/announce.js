import {groupBy} from '@punchwell/rules/totals';
import {hiddenFields} from '../access/hiddenFields.js';
import {SHAPES, inShape} from '../http/shapes.js';
import {audienceFor} from './audience.js';

/** Beyond this, one sync costs a phone less than an event for each. */
export const MOST_ENTRY_EVENTS = 25;

// Beyond this, working out who may see each costs more than having every phone ask.
const MOST_OWNERS = 1000;

const idsOf = people => people.map(({id}) => id);

function sendEntry(events, audience, entry) {
  const {owner, viewers} = audience.of('entries', entry.userId);
  const hiddenFrom = viewer => hiddenFields(viewer, owner, 'entries');
  const alike = groupBy(viewers, each => Object.keys(hiddenFrom(each)).join());
  for (const group of alike.values()) {
    const shown = {...entry, ...hiddenFrom(group[0])};
    events.emit(idsOf(group), 'entry:changed', inShape(SHAPES.entries, shown));
  }
}

function askToSync(events, audience, orgId, changes) {
  if (changes.some(({ownerId}) => !ownerId)) {
    events.emitToAll(orgId, 'records:changed');
    return;
  }
  const people = new Set(
    changes.flatMap(
      ({kind, ownerId, draft}) => audience.of(kind, ownerId, draft).viewers,
    ),
  );
  // A supervisor must also hear of a person whom they have just stopped seeing.
  if (changes.some(({kind}) => kind === 'users')) {
    audience.overseers.forEach(person => people.add(person));
  }
  events.emit(idsOf([...people]), 'records:changed');
}

const ownersIn = changes => [...new Set(changes.map(({ownerId}) => ownerId))];

/**
 * Tells phones about the changes that one write has committed. Each is `{kind, ownerId, draft}`, with the
 * `row` if it was saved by itself.
 */
export async function announce({store, events}, orgId, changes) {
  if (changes.length === 0) return;

  // First, so that someone who just lost their access hears nothing more.
  await events.recheck(ownersIn(changes.filter(({kind}) => kind === 'users')));

  const owners = ownersIn(changes);
  if (owners.length > MOST_OWNERS) {
    events.emitToAll(orgId, 'records:changed');
    return;
  }
  const audience = await audienceFor(store, orgId, owners);
  const entries = changes.filter(({kind, row}) => kind === 'entries' && row);
  const sent = entries.length > MOST_ENTRY_EVENTS ? [] : entries;
  // Running entries first, so that nobody seems to leave the clock at a Switch.
  sent.sort((a, b) => !b.row.clockOut - !a.row.clockOut);
  sent.forEach(({row}) => sendEntry(events, audience, row));
  const rest = changes.filter(change => !sent.includes(change));
  askToSync(events, audience, orgId, rest);
}

/** Tells those who may see it where a person is now, or with null that they are off the map. */
export async function announcePosition(ctx, {orgId, userId}, row) {
  const audience = await audienceFor(ctx.store, orgId, [userId]);
  const {viewers} = audience.of('livePositions', userId);
  const position = row && inShape(SHAPES.livePositions, row);
  ctx.events.emit(idsOf(viewers), 'position:changed', {userId, position});
}

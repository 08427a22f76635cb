import {Refusal} from '@punchwell/rules/refusal';
import {REFUSED, SENDING, WAITING} from '@redux/slices/punches';
import {createMutex} from '@utils/mutex';
import {openDisk} from './disk';

// One that was cut off may or may not have arrived, and its clientId makes a repeat harmless.
const resumed = item =>
  [SENDING, REFUSED].includes(item.status) ? {...item, status: WAITING} : item;

/**
 * A person's unsent punches, and a few notes about their clocking, kept on disk and told to
 * `onChange`. Once closed it does neither, so a late answer can't reach the next person.
 */
export async function openOutbox(device, userId, onChange) {
  const disk = openDisk(device, userId);
  const stored = await disk.load().catch(() => ({items: [], notes: {}}));
  let held = {items: stored.items.map(resumed), notes: stored.notes};
  let isOpen = true;
  const runExclusive = createMutex();

  function show(changes) {
    if (!isOpen) return;
    held = {...held, ...changes};
    onChange(changes);
  }

  const writeWhileOpen = write =>
    isOpen ? runExclusive(write) : Promise.reject(new Refusal('signed_out'));

  // If this write fails, the disk keeps an earlier state of the punch, which is safe to send again.
  function change(changes, write) {
    const written = writeWhileOpen(write).catch(() => {});
    show(changes);
    return written;
  }

  const find = clientId => held.items.find(item => item.clientId === clientId);

  async function update(clientId, changes) {
    const before = find(clientId);
    if (!before) return;
    const item = {...before, ...changes};
    const items = held.items.map(each => (each === before ? item : each));
    await change({items}, async () => {
      if (before.selfie && !item.selfie)
        await disk.removeSelfie(clientId).catch(() => {});
      await disk.writeItem(item);
    });
  }

  show(held);
  return {
    isOpen: () => isOpen,
    items: () => held.items,
    notes: () => held.notes,
    find,
    keepSelfie: (clientId, stills) =>
      writeWhileOpen(() => disk.keepSelfie(clientId, stills)),
    findSelfie: disk.findSelfie,

    /** Rejects unless the punch has reached the disk. */
    add: fields =>
      writeWhileOpen(async () => {
        const last = held.items[held.items.length - 1]?.order ?? 0;
        const item = {...fields, order: Math.max(last + 1, device.clock.now())};
        await disk.writeItem(item);
        show({items: [...held.items, item]});
      }),

    update,
    updateEach: (isWanted, changes) =>
      Promise.all(
        held.items.filter(isWanted).map(item => update(item.clientId, changes)),
      ),

    remove(clientId) {
      const items = held.items.filter(item => item.clientId !== clientId);
      return change({items}, async () => {
        await disk.removeItem(clientId);
        await disk.removeSelfie(clientId);
      });
    },

    note(changes) {
      const notes = {...held.notes, ...changes};
      return change({notes}, () => disk.writeNotes(notes));
    },

    close() {
      isOpen = false;
      return runExclusive(() => {});
    },
  };
}

import {allRows} from '@redux/rowsByPerson';

export const rowsOf = (phone, kind) =>
  allRows(phone.store.getState().records[kind]);

export const shiftOn = date => ({
  clockIn: `${date}T14:00:00Z`,
  clockOut: `${date}T22:00:00Z`,
});

/** The texts that a phone has stored under keys with this prefix. */
export async function storedValues({device: {storage}}, prefix) {
  const keys = await storage.getAllKeys();
  const wanted = keys.filter(key => key.startsWith(prefix));
  return Object.values(await storage.getMany(wanted));
}

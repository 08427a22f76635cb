import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** A database in IndexedDB for this tab alone, since a large team's records don't fit in `sessionStorage`. */
export function openTabStorage() {
  sessionStorage.database ??= `phone-${crypto.randomUUID()}`;
  return createAsyncStorage(sessionStorage.database);
}

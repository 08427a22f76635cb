// The default store, unlike a named one, is kept out of iCloud backups.
export {default as storage} from '@react-native-async-storage/async-storage';

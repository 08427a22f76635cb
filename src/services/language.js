import {LANGUAGES} from '@punchwell/rules/limits';
import {selectLanguage, selectMe, selectOffline} from '@redux/selectors';
import {languageChosen, languageFollowed} from '@redux/slices/preferences';
import {recordsReceived} from '@redux/slices/records';
import {watch} from '@redux/watch';
import i18n from '@translations/i18n';
import {coalesce} from '@utils/coalesce';

const KEY = 'language';
const UNSAVED_KEY = 'language.unsaved';

const selectUnsaved = ({preferences}) => preferences.languageUnsaved;
const selectLanguageShown = state =>
  state.connection.showing ? selectLanguage(state) : null;
const selectAccountLanguage = state => selectMe(state)?.locale;

// Null during a sync, so that the end of each one is another try.
const selectLanguageToSave = state =>
  selectUnsaved(state) && !selectOffline(state) && !state.connection.syncing
    ? selectLanguage(state)
    : null;

const firstSpoken = wanted => wanted.find(each => LANGUAGES.includes(each));
const speak = language => language && i18n.changeLanguage(language);

/**
 * The app speaks the account's language, and with nobody signed in, the one it spoke last or else
 * the phone's. Only a choice, in Settings or on Sign In, changes an account's.
 */
export function createLanguage({store, api, device}) {
  let request = null;
  let cleanups = [];

  const spoken = () => selectLanguage(store.getState());
  const settle = () => store.dispatch(languageFollowed(spoken()));

  function follow(language) {
    if (!selectUnsaved(store.getState())) {
      store.dispatch(languageFollowed(language));
    }
  }

  const save = coalesce(async () => {
    const locale = selectLanguageToSave(store.getState());
    if (!locale || !request) return;
    const call = {method: 'PATCH', path: '/me', body: {locale}};
    const user = await request(call).catch(() => null);
    if (!user) return;
    store.dispatch(recordsReceived({users: [user]}));
    if (locale === spoken()) settle();
  }).run;

  return {
    async load() {
      const stored = await device.storage.getMany([KEY, UNSAVED_KEY]);
      const language = firstSpoken([
        stored[KEY],
        device.locale.language(),
        'en',
      ]);
      const restored = stored[UNSAVED_KEY] ? languageChosen : languageFollowed;
      store.dispatch(restored(language));
      await speak(selectLanguageShown(store.getState()));

      watch(store, selectLanguageShown, speak);
      watch(store, selectLanguage, chosen =>
        device.storage.setItem(KEY, chosen),
      );
      watch(store, selectUnsaved, unsaved =>
        unsaved
          ? device.storage.setItem(UNSAVED_KEY, '1')
          : device.storage.removeItem(UNSAVED_KEY),
      );
    },

    /** Takes a sign-in's answer. A new account has only its manager's language, so the phone's is better. */
    greet({user, firstSignIn}) {
      const ofPhone = firstSignIn && firstSpoken([device.locale.language()]);
      follow(ofPhone || user.locale);
      if (spoken() !== user.locale) store.dispatch(languageChosen(spoken()));
    },

    start() {
      request = api.pinRequest();
      cleanups = [
        watch(store, selectLanguageToSave, save),
        // They chose another on a second phone.
        watch(store, selectAccountLanguage, (now, before) => {
          if (now && before) follow(now);
        }),
      ];
      save();
    },
    stop() {
      request = null;
      cleanups.splice(0).forEach(cleanup => cleanup());
    },
    // A choice that was never saved mustn't go to the next person's account.
    signOut: settle,
  };
}

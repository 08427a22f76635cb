import {LANGUAGES} from '@punchwell/rules/limits';
import {selectLanguage} from '@redux/selectors';
import {languageChosen} from '@redux/slices/preferences';
import {watch} from '@redux/watch';
import i18n from '@translations/i18n';

const KEY = 'language';

/** Speaks the language chosen last, or else the phone's, and follows each new choice. */
export async function followLanguage({store, device}) {
  const wanted = [await device.storage.getItem(KEY), device.locale.language()];
  const language = wanted.find(each => LANGUAGES.includes(each)) ?? 'en';
  store.dispatch(languageChosen(language));
  await i18n.changeLanguage(language);

  watch(store, selectLanguage, chosen => {
    i18n.changeLanguage(chosen);
    device.storage.setItem(KEY, chosen);
  });
}

import 'intl-pluralrules';
import {payCodeNames} from '@punchwell/rules/payCodes';
import {refusalTexts} from '@punchwell/rules/refusal';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import en from './en';
import es from './es';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {
    en: {
      translation: {
        ...en,
        payCodes: payCodeNames('en'),
        refusals: refusalTexts('en'),
      },
    },
    es: {
      translation: {
        ...es,
        payCodes: payCodeNames('es'),
        refusals: refusalTexts('es'),
      },
    },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React draws text as text.
  interpolation: {escapeValue: false},
});

export default i18n;

import {payCodeNames} from '@punchwell/rules/payCodes';
import {refusalTexts} from '@punchwell/rules/refusal';
import {createInstance} from 'i18next';
import enAuth from './en/auth.js';
import enKiosks from './en/kiosks.js';
import enNotices from './en/notices.js';
import * as enPayroll from './en/payroll.js';
import enPrivacy from './en/privacy.js';
import enTeam from './en/team.js';
import enTimesheets from './en/timesheets.js';
import esAuth from './es/auth.js';
import esKiosks from './es/kiosks.js';
import esNotices from './es/notices.js';
import * as esPayroll from './es/payroll.js';
import esPrivacy from './es/privacy.js';
import esTeam from './es/team.js';
import esTimesheets from './es/timesheets.js';

export const TEXTS = {
  en: {
    auth: enAuth,
    kiosks: enKiosks,
    notices: enNotices,
    ...enPayroll,
    privacy: enPrivacy,
    team: enTeam,
    timesheets: enTimesheets,
    payCodes: payCodeNames('en'),
    refusals: refusalTexts('en'),
  },
  es: {
    auth: esAuth,
    kiosks: esKiosks,
    notices: esNotices,
    ...esPayroll,
    privacy: esPrivacy,
    team: esTeam,
    timesheets: esTimesheets,
    payCodes: payCodeNames('es'),
    refusals: refusalTexts('es'),
  },
};

const i18n = createInstance();
i18n.init({
  resources: {en: {translation: TEXTS.en}, es: {translation: TEXTS.es}},
  fallbackLng: 'en',
  initAsync: false,
  // Texts are plain. Whatever puts one into HTML escapes it there.
  interpolation: {escapeValue: false},
});

/** i18next's `t` for one language, as in `t('auth.key', {name})`. */
export const translator = language => i18n.getFixedT(language);

export const refusalText = ({code, details}, language) =>
  translator(language)(`refusals.${code}`, {replace: details});

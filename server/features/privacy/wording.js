import {wallClock} from '@punchwell/rules/calendar';
import {countedOn, referenceOf} from '@punchwell/rules/privacy';
import {translator} from '../../translations/index.js';

const LOCALES = {en: 'en-GB', es: 'es-419'};

export const dateText = (date, language) =>
  new Date(date).toLocaleDateString(LOCALES[language], {
    dateStyle: 'long',
    timeZone: 'UTC',
  });

function timeText(instant, timeZone, language) {
  const [date, time] = wallClock(instant, timeZone).split('T');
  const place = timeZone.split('/').at(-1).replaceAll('_', ' ');
  return `${dateText(date, language)}, ${time.slice(0, 5)} (${place})`;
}

/** A request's receipt in words, for a mail or a page: `{title, facts, counts, former}`. */
export function describeReceipt(request, {timeZone}, language) {
  const t = translator(language);
  const {scope, withOrg, requestedAt, counts, formerNumber: number} = request;
  return {
    title: t(`privacy.erasures.${withOrg ? 'organisation' : scope}.done`),
    facts: [
      {label: t('privacy.receipt.reference'), value: referenceOf(request)},
      {
        label: t('privacy.receipt.requested'),
        value: timeText(requestedAt, timeZone, language),
      },
    ],
    counts: countedOn({scope, counts}).map(name => ({
      label: t(`privacy.receipt.counts.${name}`),
      value: counts[name],
    })),
    former: number && !withOrg ? t('privacy.receipt.former', {number}) : null,
  };
}

import {addDays} from '@punchwell/rules/calendar';
import {payEffect} from '@punchwell/rules/hours/payEffect';
import {weekOf, workDateOf} from '@punchwell/rules/payRules';
import {movedSwitches} from '@punchwell/rules/switches';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import useRecordRange from '@hooks/useRecordRange';
import {selectOrg, selectUsers} from '@redux/selectors';
import {selectEntriesOf} from '@redux/timesheetSelectors';
import {changeTexts, isExtra} from '@utils/hoursWording';
import {joinFacts} from '@utils/wording';

// A fortnight's limit reaches this far from a week.
const DAYS_AROUND = 14;

/**
 * What giving these `times` to an entry, or to a new one, does to each date's pay. It shows only
 * when there is more to say than the change in worked time.
 */
export default function PayEffect({userId, entry, times}) {
  const {t} = useTranslation();
  const f = useFormats();
  const org = useSelector(selectOrg);
  const person = useSelector(state => selectUsers(state)[userId]);
  const entries = useSelector(state => selectEntriesOf(state, userId));
  const week = weekOf(org, workDateOf(org, times.clockIn));
  const {isHere} = useRecordRange({
    from: addDays(week.from, -DAYS_AROUND),
    to: addDays(week.to, DAYS_AROUND),
    userId,
  });
  if (!isHere) return null;

  const changed = {id: 'new', ...entry, ...times, standing: 'counted'};
  // The other part would give up those minutes, which MovedSwitchNotice says.
  if (entry && movedSwitches(entry, changed, entries).neighbours.length > 0)
    return null;
  const {dates, wasOutdated} = payEffect(org, person, entries, changed);
  if (!wasOutdated && !dates.some(({hours}) => hours.some(isExtra)))
    return null;

  return (
    <Notice tone="violet" icon="scale-balance" title={t('hours.effect.title')}>
      {dates.map(({date, hours}) => (
        <Text key={date} variant="note">
          {`${f.day(date)}: ${joinFacts(...changeTexts(t, f, hours))}`}
        </Text>
      ))}
      {wasOutdated ? (
        <Text variant="caption">{t('hours.effect.outdated')}</Text>
      ) : null}
    </Notice>
  );
}

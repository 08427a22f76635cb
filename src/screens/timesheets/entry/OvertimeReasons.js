import {MIDNIGHT} from '@punchwell/rules/payRules';
import {useTranslation} from 'react-i18next';
import Notice from '@components/feedback/Notice';
import useFormatsOn from '@hooks/useFormatsOn';

/** The rule behind each of an entry's minutes above the regular rate. */
export default function OvertimeReasons({entry, policy}) {
  const {t} = useTranslation();
  const f = useFormatsOn(entry.workDate);
  const when = at => (f.timeOf(at) === MIDNIGHT ? f.day(at) : f.dayTime(at));

  return entry.overtimeReasons.map((reason, i, all) => {
    const {code, rule, minutes, since, earlierMin} = reason;
    // Version 1.0 recorded only which of its two limits was passed.
    const limitMin = reason.limitMin ?? Math.round(policy[`${rule}Hours`] * 60);
    const isTold = all[i - 1]?.rule === rule && all[i - 1].since === since;
    const details = [
      since &&
        since !== entry.clockIn &&
        t(`hours.reasons.since.${rule}`, {when: when(since)}),
      earlierMin > 0 &&
        t(`hours.reasons.earlier.${rule}`, {earlier: f.duration(earlierMin)}),
    ];
    return (
      <Notice
        key={[code, rule, since].join()}
        tone="violet"
        icon="clock-plus-outline"
        title={t(`hours.reasons.${code}.${rule}`, {
          length: f.duration(minutes),
          limit: f.duration(limitMin),
        })}
        text={!isTold && details.filter(Boolean).join(' ')}
      />
    );
  });
}

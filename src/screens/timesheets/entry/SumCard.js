import {addsUp} from '@punchwell/rules/overtime';
import {totalsOf} from '@punchwell/rules/totals';
import {useTranslation} from 'react-i18next';
import FactRow from '@components/cards/FactRow';
import Notice from '@components/feedback/Notice';
import Divider from '@components/layout/Divider';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import Section from './Section';

/** How the entry's worked time comes about, and why any of it is overtime. */
export default function SumCard({entry, sum, rules}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {regularMin, overtimeMin} = totalsOf([entry]);

  const notes = [
    sum.paidBreakMin > 0 &&
      t('timesheets.sum.paidBreaks', {
        length: f.duration(sum.paidBreakMin),
        limit: f.duration(rules.paidBreakMaxMin),
      }),
    !rules.hourly && t('timesheets.sum.notHourly'),
    t('timesheets.sum.rounding'),
  ];

  return (
    <Section title={t('timesheets.sum.title')}>
      <FactRow
        label={t('timesheets.sum.elapsed')}
        value={f.duration(sum.elapsedMin)}
      />
      <FactRow
        label={t('timesheets.sum.unpaid')}
        value={f.duration(-sum.unpaidBreakMin)}
      />
      <Divider />
      <FactRow
        strong
        label={t('timesheets.worked')}
        value={f.duration(sum.workedMin)}
      />
      {addsUp(entry) ? (
        <>
          <FactRow
            label={t('timesheets.regular')}
            value={f.duration(regularMin)}
          />
          <FactRow
            label={t('timesheets.overtime')}
            value={f.duration(overtimeMin)}
          />
        </>
      ) : null}
      {entry.overtimeReasons.map(reason => {
        const values = {
          length: f.duration(reason.minutes),
          limit: f.duration(
            reason.limitMin ?? Math.round(rules[`${reason.rule}Hours`] * 60),
          ),
          earlier: f.duration(reason.earlierMin ?? 0),
        };
        return (
          <Notice
            key={reason.rule}
            tone="violet"
            icon="clock-plus-outline"
            title={t(`timesheets.sum.${reason.rule}`, values)}
            text={
              reason.earlierMin > 0 &&
              t(`timesheets.sum.${reason.rule}Before`, values)
            }
          />
        );
      })}
      <Text variant="caption" color="secondary">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </Section>
  );
}

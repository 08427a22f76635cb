import {addsUp} from '@punchwell/rules/overtime';
import {withBasicCodes} from '@punchwell/rules/payCodes';
import {useTranslation} from 'react-i18next';
import FactRow from '@components/cards/FactRow';
import HoursByCode from '@components/cards/HoursByCode';
import Divider from '@components/layout/Divider';
import Text from '@components/text/Text';
import UnconfirmedNote from '@components/text/UnconfirmedNote';
import useFormats from '@hooks/useFormats';
import OvertimeReasons from './OvertimeReasons';
import Section from './Section';

/** How the entry's worked time comes about, and why any of it is overtime. */
export default function SumCard({entry, sum, rules}) {
  const {t} = useTranslation();
  const f = useFormats();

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
        <HoursByCode hours={withBasicCodes(entry.hours)} />
      ) : null}
      <OvertimeReasons entry={entry} policy={rules} />
      <UnconfirmedNote hours={entry.hours} />
      <Text variant="caption" color="secondary">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </Section>
  );
}

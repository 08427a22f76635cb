import {addsUp, overtimeReasons} from '@punchwell/rules/overtime';
import {isHourlyOn, overtimeSpan} from '@punchwell/rules/payRules';
import {totalsOf} from '@punchwell/rules/totals';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import FactRow from '@components/cards/FactRow';
import Notice from '@components/feedback/Notice';
import Divider from '@components/layout/Divider';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import useRecordRange from '@hooks/useRecordRange';
import {selectOrg, selectUsers} from '@redux/selectors';
import {selectEntriesOf} from '@redux/timesheetSelectors';
import Section from './Section';

/** How the entry's worked time comes about, and why any of it is overtime. */
export default function SumCard({entry, sum, rules}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {userId, workDate} = entry;
  const org = useSelector(selectOrg);
  const person = useSelector(state => selectUsers(state)[userId]);
  const entries = useSelector(state => selectEntriesOf(state, userId));
  const span = useRecordRange({...overtimeSpan(org, workDate), userId});
  const {regularMin, overtimeMin} = totalsOf(org, [entry]);

  const notes = [
    sum.paidBreakMin > 0 &&
      t('timesheets.sum.paidBreaks', {
        length: f.duration(sum.paidBreakMin),
        limit: f.duration(rules.paidBreakMaxMin),
      }),
    person && !isHourlyOn(person, workDate) && t('timesheets.sum.notHourly'),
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
      {overtimeReasons(org, entry, entries).map(reason => {
        const values = {
          length: f.duration(reason.overtimeMin),
          limit: f.duration(Math.round(reason.limitHours * 60)),
          earlier: f.duration(reason.earlierMin),
        };
        return (
          <Notice
            key={reason.limit}
            tone="violet"
            icon="clock-plus-outline"
            title={t(`timesheets.sum.${reason.limit}`, values)}
            text={
              span.isHere &&
              reason.earlierMin > 0 &&
              t(`timesheets.sum.${reason.limit}Before`, values)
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

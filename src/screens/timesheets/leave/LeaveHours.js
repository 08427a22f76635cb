import {isPaid, leaveMinutes} from '@punchwell/rules/leave';
import {statedMinutes} from '@punchwell/rules/leavePlan';
import {groupBy} from '@punchwell/rules/totals';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import FactRow from '@components/cards/FactRow';
import Notice from '@components/feedback/Notice';
import SwitchField from '@components/inputs/SwitchField';
import useFewNames from '@hooks/useFewNames';
import useFormats from '@hooks/useFormats';
import useRecordRange from '@hooks/useRecordRange';
import DayHours from './DayHours';
import draftOf from './draft';
import EachDayField from './EachDayField';
import {countDays} from './leaveLooks';
import {useDayFacts} from './useLeaveRecords';

const NAMES_SHOWN = 5;

function PeopleNotice({title, plans}) {
  const whose = useFewNames(NAMES_SHOWN);
  return <Notice tone="yellow" title={title} text={whose(plans)} />;
}

/** The leave form's hours for each date, and what they come to. */
export default function LeaveHours({records}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {values, setFieldValue} = useFormikContext();
  const {type, from, to} = values;
  const forSeveral = records.length > 1;
  useRecordRange({
    from,
    to,
    userId: forSeveral ? undefined : records[0].userId,
  });
  const factsOn = useDayFacts(records[0]);

  const {dates, mayBePart, plans, leftOut, hours} = draftOf(values, records);
  const isRange = dates.length > 1;
  const planned = plans.flatMap(({days}) => days);
  const days = forSeveral
    ? dates.map(date => ({
        date,
        minutes: statedMinutes(hours, date),
        facts: isRange ? null : t('leave.form.sameForAll'),
      }))
    : planned.map(day => ({...day, facts: factsOn(day.date)}));
  const withNone = plans.filter(plan => leaveMinutes(plan.days) === 0);

  return (
    <>
      {[...groupBy(leftOut, plan => plan.problem.code)].map(([code, some]) => (
        <PeopleNotice
          key={code}
          title={t(`leave.form.leftOut.${code}`)}
          plans={some}
        />
      ))}
      {isRange ? (
        <EachDayField
          placeholder={t('leave.form.asScheduled')}
          {...(forSeveral && {hint: t('leave.form.eachForAll')})}
        />
      ) : null}
      <DayHours type={type} days={days} forSeveral={forSeveral} />
      {mayBePart ? (
        <SwitchField
          label={t('leave.form.partDay')}
          value={hours.partDay}
          onChange={on => setFieldValue('partDay', on)}
        />
      ) : null}
      {isRange || forSeveral ? (
        <FactRow
          strong
          label={
            forSeveral
              ? t('leave.people', {count: plans.length})
              : countDays(t, planned)
          }
          value={f.duration(leaveMinutes(planned))}
        />
      ) : null}
      {forSeveral && isPaid({type}) && withNone.length > 0 ? (
        <PeopleNotice title={t('leave.form.withNone')} plans={withNone} />
      ) : null}
    </>
  );
}

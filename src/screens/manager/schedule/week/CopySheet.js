import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import WeekStepper from '@components/controls/WeekStepper';
import Notice from '@components/feedback/Notice';
import WeekNotHere from '@components/feedback/WeekNotHere';
import Field from '@components/inputs/Field';
import Sheet from '@components/sheets/Sheet';
import SheetActions from '@components/sheets/SheetActions';
import useAction from '@hooks/useAction';
import useSave from '@hooks/useSave';
import useToday from '@hooks/useToday';
import {useCopyWeekMutation} from '@redux/endpoints/schedule';
import {toast} from '@utils/toast';
import {joinFacts} from '@utils/wording';
import {useWeekOfShifts} from '../useScheduleWeek';

/** Opens on the `likely` weeks, as `{from, to}`. */
export default function CopySheet({likely, scope, whose, onCopied, onClose}) {
  const {t} = useTranslation();
  const save = useSave();
  const today = useToday();
  const [copyWeek] = useCopyWeekMutation();
  const [fromDate, setFromDate] = useState(likely.from);
  const [toDate, setToDate] = useState(likely.to);
  const source = useWeekOfShifts(fromDate, scope);
  const target = useWeekOfShifts(toDate, scope);
  const [from, to] = [source.week.from, target.week.from];
  const count = source.editable.length;
  const problem =
    (from === to && 'refusals.copy_same_week') ||
    (target.week.to < today && 'schedule.copy.over') ||
    (count === 0 && 'schedule.copy.nothing');

  const {run, busy, error} = useAction(async () => {
    const result = await save(copyWeek({from, to, ...scope, skipPast: true}));
    if (result.skipped.length === 0) {
      toast.success(t('schedule.copy.done', {count: result.count}));
    }
    onCopied(to, result);
    onClose();
  });

  return (
    <Sheet
      visible
      onClose={onClose}
      title={joinFacts(t('schedule.copy.title'), whose)}
      locked={busy}
      footer={
        <SheetActions
          busy={busy}
          error={error}
          disabled={Boolean(problem) || !source.isHere}
          confirmLabel={
            problem
              ? t('schedule.copy.plain')
              : t('schedule.copy.action', {count})
          }
          onCancel={onClose}
          onConfirm={run}
        />
      }>
      <Field label={t('schedule.copy.from')}>
        <WeekStepper from={from} onChange={setFromDate} />
      </Field>
      <Field label={t('schedule.copy.to')}>
        <WeekStepper from={to} onChange={setToDate} />
      </Field>
      {source.isHere ? (
        <Notice
          aria-live="polite"
          tone={problem ? 'yellow' : 'blue'}
          text={t(problem || 'schedule.copy.text')}
        />
      ) : (
        <WeekNotHere range={source.range} />
      )}
    </Sheet>
  );
}

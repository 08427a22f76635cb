import {MINUTE_MS} from '@punchwell/rules/calendar';
import {timesProblem} from '@punchwell/rules/entryChecks';
import {hasOverrun} from '@punchwell/rules/overrun';
import {shiftStart} from '@punchwell/rules/switches';
import {elapsedMs} from '@punchwell/rules/workedTime';
import {useTranslation} from 'react-i18next';
import useAction from '@hooks/useAction';
import useFormatsOn from '@hooks/useFormatsOn';
import {toast} from '@utils/toast';
import ChoiceCard from '../home/ChoiceCard';
import useAskForEnd from './useAskForEnd';

/** Asks when the person left a shift that ran on too long, whether or not it is still running. */
export default function ForgottenQuestion({
  entry,
  now,
  onOtherTime,
  onDismiss,
}) {
  const {t} = useTranslation();
  const f = useFormatsOn(entry.workDate);
  const askForEnd = useAskForEnd(entry);
  const {clockOut, scheduledEnd} = entry;
  const clockIn = shiftStart(entry);
  const {run, busy} = useAction(() =>
    askForEnd({proposedOut: scheduledEnd}).catch(toast.error),
  );

  // With a break that runs past it, the scheduled end needs the sheet, which asks about that too.
  const time =
    scheduledEnd &&
    hasOverrun(entry, now) &&
    !timesProblem({...entry, clockOut: scheduledEnd}, now) &&
    f.time(scheduledEnd);
  const asScheduled = time && {
    label: t('clock.left.asScheduled', {time, count: parseInt(time, 10)}),
    busy,
    onPress: run,
  };
  const dismiss = {
    label: t(clockOut ? 'clock.left.isRight' : 'clock.left.stillWorking'),
    onPress: onDismiss,
  };
  const text = asScheduled
    ? t('clock.left.wasDue', {day: f.day(scheduledEnd), time})
    : t(clockOut ? 'clock.left.ran' : 'clock.left.running', {
        day: f.dayMonth(clockIn),
        length: f.duration(elapsedMs({clockIn, clockOut}, now) / MINUTE_MS),
      });

  return (
    <ChoiceCard
      icon="timer-alert-outline"
      tone="yellow"
      title={t('clock.left.title')}
      text={text}
      main={
        asScheduled || {label: t('clock.news.correct'), onPress: onOtherTime}
      }
      others={[
        dismiss,
        asScheduled && {label: t('clock.left.otherTime'), onPress: onOtherTime},
      ]}
    />
  );
}

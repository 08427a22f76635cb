import {useTranslation} from 'react-i18next';
import useAction from '@hooks/useAction';
import useFormatsOn from '@hooks/useFormatsOn';
import {toast} from '@utils/toast';
import ChoiceCard from '../home/ChoiceCard';
import useAskForEnd from './useAskForEnd';

/** Says that a clock-out came for a shift that had been ended, and asks whether to request its time. */
export default function LateClockOutQuestion({entry, onDismiss}) {
  const {t} = useTranslation();
  const f = useFormatsOn(entry.workDate);
  const askForEnd = useAskForEnd(entry);
  const {clockOut, lateClockOut, editedBy} = entry;
  const {run, busy} = useAction(() =>
    askForEnd({proposedOut: lateClockOut, note: t('clock.late.note')}).catch(
      toast.error,
    ),
  );

  return (
    <ChoiceCard
      icon="information-variant"
      tone="blue"
      title={t(editedBy ? 'clock.late.byManager' : 'clock.late.title')}
      text={t('clock.late.text', {
        end: f.dayMonthTime(clockOut),
        tapped: f.dayMonthTime(lateClockOut),
      })}
      main={{
        label: t('clock.late.keep', {time: f.time(clockOut)}),
        onPress: onDismiss,
      }}
      others={[
        {
          label: t('clock.late.ask', {time: f.time(lateClockOut)}),
          busy,
          onPress: run,
        },
      ]}
    />
  );
}

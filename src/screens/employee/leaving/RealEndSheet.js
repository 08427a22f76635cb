import {proposalFor} from '@punchwell/rules/corrections';
import {Refusal} from '@punchwell/rules/refusal';
import {useTranslation} from 'react-i18next';
import FormSheet from '@components/sheets/FormSheet';
import Text from '@components/text/Text';
import useForm from '@hooks/useForm';
import useFormatsOn from '@hooks/useFormatsOn';
import TimesEditor from '@screens/timesheets/times/TimesEditor';
import useTimes from '@screens/timesheets/times/useTimes';
import useAskForEnd from './useAskForEnd';

/** The entry without its doubtful clock-out, which also ended any break that was running. */
const withoutEnd = entry => ({
  ...entry,
  clockOut: null,
  breaks: entry.breaks.map(rest =>
    rest.end === entry.clockOut ? {...rest, end: null} : rest,
  ),
});

/** Asks when the person really left, starting from the shift's own date. */
export default function RealEndSheet({entry, onClose}) {
  const {t} = useTranslation();
  const f = useFormatsOn(entry.workDate);
  const askForEnd = useAskForEnd(entry);
  const times = useTimes({
    userId: entry.userId,
    entry: withoutEnd(entry),
    mayStayOpen: () => false,
  });
  const form = useForm({
    initialValues: times.initialValues,
    schema: times.schemaWith({}),
    async onSubmit(values) {
      const proposal = proposalFor(entry, times.read(values).times);
      if (!proposal.proposedOut) throw new Refusal('nothing_changed');
      await askForEnd(proposal);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('clock.left.title')}
      confirmLabel={t('timesheets.ask.send')}
      onClose={onClose}>
      <Text color="secondary">
        {t('clock.left.intro', {
          day: f.day(entry.clockIn),
          time: f.time(entry.clockIn),
        })}
      </Text>
      <TimesEditor endOnly times={times} />
    </FormSheet>
  );
}

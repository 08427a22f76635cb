import {proposedTimes} from '@punchwell/rules/corrections';
import {useTranslation} from 'react-i18next';
import FormSheet from '@components/sheets/FormSheet';
import Text from '@components/text/Text';
import useForm from '@hooks/useForm';
import useFormatsOn from '@hooks/useFormatsOn';
import TimesEditor from '../times/TimesEditor';
import useTimes from '../times/useTimes';

/** Asks when a shift ended, to approve a missed clock-in that has no clock-out. */
export default function ClockOutSheet({request, entry, onClose, onConfirm}) {
  const {t} = useTranslation();
  const {userId, workDate, proposedIn} = request;
  const f = useFormatsOn(workDate);
  const times = useTimes({
    userId,
    entry: {...proposedTimes(entry, request), workDate},
    mayStayOpen: () => false,
  });
  const form = useForm({
    initialValues: times.initialValues,
    schema: times.schemaWith({}),
    async onSubmit(values) {
      await onConfirm(times.read(values).times.clockOut);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('timesheets.request.endTitle')}
      confirmLabel={t('timesheets.request.endConfirm')}
      onClose={onClose}>
      <Text color="secondary">
        {t('timesheets.request.endText', {
          day: f.day(workDate),
          time: f.time(proposedIn),
        })}
      </Text>
      <TimesEditor endOnly times={times} />
    </FormSheet>
  );
}

import {leaveMinutes} from '@punchwell/rules/leave';
import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import Sheet from '@components/sheets/Sheet';
import SheetActions from '@components/sheets/SheetActions';
import Text from '@components/text/Text';
import useForm from '@hooks/useForm';
import useFormats from '@hooks/useFormats';
import DayHours from './DayHours';
import {hoursOn, typedMinutes} from './typedHours';
import {useDaysWithFacts} from './useLeaveRecords';

/** Lets the approver change a request's hours. `onConfirm` gets `{date, minutes}` for every day. */
export default function HoursSheet({
  request,
  text,
  onClose,
  onConfirm,
  children,
}) {
  const {t} = useTranslation();
  const f = useFormats();
  const days = useDaysWithFacts(request);
  const confirmed = ({hours}) =>
    days.map(({date, minutes}) => ({
      date,
      minutes:
        hours[date] === undefined ? minutes : (typedMinutes(hours[date]) ?? 0),
    }));
  const form = useForm({
    initialValues: {hours: {}},
    schema: object({hours: hoursOn(days.map(({date}) => date))}),
    async onSubmit(values) {
      await onConfirm(confirmed(values));
      onClose();
    },
  });

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('leave.changeHours')}
      locked={form.dirty || form.isSubmitting}
      footer={
        <SheetActions
          busy={form.isSubmitting}
          error={form.problem}
          confirmLabel={t('leave.approve', {
            length: f.duration(leaveMinutes(confirmed(form.values))),
          })}
          onCancel={onClose}
          onConfirm={form.submit}
        />
      }>
      <Text color="secondary">{text}</Text>
      {children}
      <FormikProvider value={form}>
        <DayHours type={request.type} days={days} />
      </FormikProvider>
    </Sheet>
  );
}

import {leaveMinutes} from '@punchwell/rules/leave';
import {statedMinutes} from '@punchwell/rules/leavePlan';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import FormSheet from '@components/sheets/FormSheet';
import Text from '@components/text/Text';
import useForm from '@hooks/useForm';
import useFormats from '@hooks/useFormats';
import DayHours from './DayHours';
import {statedDays} from './draft';
import EachDayField from './EachDayField';
import {hoursOfDay, hoursOn} from './typedHours';
import useLeaveRecords, {useDayFacts} from './useLeaveRecords';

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
  const [record] = useLeaveRecords(
    [request.userId],
    day => day.requestId !== request.requestId,
  );
  const factsOn = useDayFacts(record);
  const dates = request.days.map(({date}) => date);

  function confirmed(values) {
    const days = statedDays(dates, values, record);
    return request.days.map(({date, minutes}) => ({
      date,
      minutes: statedMinutes({days, minutes}, date),
    }));
  }

  const form = useForm({
    initialValues: {each: '', hours: {}},
    schema: object({each: hoursOfDay(), hours: hoursOn(dates)}),
    async onSubmit(values) {
      await onConfirm(confirmed(values));
      onClose();
    },
  });
  const days = confirmed(form.values).map(day => ({
    ...day,
    facts: factsOn(day.date),
  }));

  return (
    <FormSheet
      form={form}
      title={t('leave.changeHours')}
      confirmLabel={t('leave.approve', {
        length: f.duration(leaveMinutes(days)),
      })}
      onClose={onClose}>
      <Text variant="note" color="secondary">
        {text}
      </Text>
      {children}
      {days.length > 1 ? (
        <EachDayField placeholder={t('leave.form.asBelow')} />
      ) : null}
      <DayHours type={request.type} days={days} />
    </FormSheet>
  );
}

import {addDays} from '@punchwell/rules/calendar';
import {
  PAY_SCHEDULES,
  firstOpenPeriod,
  periodAfter,
} from '@punchwell/rules/payPeriods';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import DateField from '@components/inputs/DateField';
import Field from '@components/inputs/Field';
import SelectField from '@components/inputs/SelectField';
import useFormField from '@hooks/useFormField';
import useFormats from '@hooks/useFormats';
import useToday from '@hooks/useToday';
import {selectOrg} from '@redux/selectors';
import {joinFacts} from '@utils/wording';
import {likelySchedule} from '../likelyAnswers';
import PaidSides from './PaidSides';
import {likelyStart, scheduleOf} from './scheduleValues';

/** Asks for `payFrom` as a manager with hours behind them knows it: by the last day that was paid. */
function PaidUpToField({periods}) {
  const {t} = useTranslation();
  const {ref, value, error, setValue} = useFormField({name: 'payFrom'});
  return (
    <>
      <Field ref={ref}>
        <DateField
          label={t('payRules.paid.upTo')}
          hint={periods ?? t('payRules.paid.hint')}
          value={value && addDays(value, -1)}
          error={error}
          onChange={date => setValue(addDays(date, 1))}
        />
      </Field>
      {value ? <PaidSides payFrom={value} /> : null}
    </>
  );
}

function periodsText(t, f, org, values) {
  if (!values.payEvery || !values.payFrom) return null;
  const planned = {...org, ...scheduleOf(org, values), reopenedThrough: null};
  const first = firstOpenPeriod(planned);
  const second = periodAfter(planned, first);
  return t('payRules.schedule.periods', {
    first: f.dateRange(first.from, first.to),
    second: f.dateRange(second.from, second.to),
  });
}

/** How often the organisation pays, and from which day. */
export default function ScheduleFields({hasHours}) {
  const {t} = useTranslation();
  const f = useFormats();
  const today = useToday();
  const org = useSelector(selectOrg);
  const {values, initialValues, setFieldValue, setFieldError} =
    useFormikContext();
  const periods = periodsText(t, f, org, values);
  const usual = likelySchedule(org.timeZone);
  // Which hours were paid is a fact that only the manager knows, so no day is suggested for it.
  const asksWhatIsPaid = hasHours && !org.closedThrough;

  function suggestStart(payEvery) {
    if (asksWhatIsPaid || payEvery === values.payEvery) return;
    const isAsItWas = payEvery === initialValues.payEvery;
    const likely = likelyStart({...values, payEvery}, today);
    setFieldValue('payFrom', isAsItWas ? initialValues.payFrom : likely);
    setFieldError('payFrom', undefined);
  }

  return (
    <>
      <SelectField
        name="payEvery"
        label={t('payRules.schedule.payEvery')}
        options={[...new Set([usual, ...PAY_SCHEDULES])].map(value => ({
          value,
          label: t(`payRules.schedule.every.${value}`),
          detail: joinFacts(
            t(`payRules.schedule.details.${value}`),
            value === usual && t('payRules.schedule.usual'),
          ),
        }))}
        onChange={suggestStart}
      />
      {asksWhatIsPaid ? (
        <PaidUpToField periods={periods} />
      ) : (
        <DateField
          name="payFrom"
          label={t(`payRules.schedule.${org.closedThrough ? 'any' : 'first'}`)}
          hint={periods}
        />
      )}
    </>
  );
}

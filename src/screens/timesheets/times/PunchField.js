import {useTranslation} from 'react-i18next';
import DateField from '@components/inputs/DateField';
import Field from '@components/inputs/Field';
import FieldRow from '@components/inputs/FieldRow';
import TimeField from '@components/inputs/TimeField';
import useFormField from '@hooks/useFormField';
import TurnChoice from './TurnChoice';

/** The date and time of a clock-in or clock-out, or of whatever `labels` name. */
export default function PunchField({
  name,
  labels,
  point,
  hint,
  onChange,
  ...timeField
}) {
  const {t} = useTranslation();
  const {ref, value, error} = useFormField({name});
  const change = parts => onChange({...value, ...parts, turn: null});

  return (
    <Field
      ref={ref}
      label={labels?.field ?? t(`timesheets.${name}`)}
      hint={hint}
      error={error}>
      <FieldRow>
        <DateField
          short
          spokenLabel={labels?.date ?? t(`timesheets.times.${name}Date`)}
          value={value.date}
          onChange={date => change({date})}
        />
        <TimeField
          {...timeField}
          spokenLabel={labels?.time ?? t(`timesheets.times.${name}Time`)}
          placeholder={t('timesheets.times.time')}
          invalid={Boolean(error)}
          value={value.time}
          onChange={time => change({time})}
        />
      </FieldRow>
      <TurnChoice typed={value} point={point} onChange={onChange} />
    </Field>
  );
}

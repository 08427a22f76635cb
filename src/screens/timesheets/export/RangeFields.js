import {useTranslation} from 'react-i18next';
import DateField from '@components/inputs/DateField';
import Field from '@components/inputs/Field';
import FieldRow from '@components/inputs/FieldRow';
import SelectField from '@components/inputs/SelectField';
import useFormats from '@hooks/useFormats';

/** A range of dates, picked from the usual `periods` or date by date. */
export default function RangeFields({periods, range, error, onChange}) {
  const {t} = useTranslation();
  const f = useFormats();
  const names = Object.keys(periods);
  const isChosen = name =>
    periods[name].from === range.from && periods[name].to === range.to;

  return (
    <>
      <SelectField
        label={t('timesheets.export.period')}
        placeholder={
          error
            ? t('timesheets.export.otherDates')
            : f.dateRange(range.from, range.to)
        }
        options={names.map(name => ({
          value: name,
          label: t(`timesheets.export.periods.${name}`),
          detail: f.dateRange(periods[name].from, periods[name].to),
        }))}
        value={names.find(isChosen)}
        onChange={name => onChange(periods[name])}
      />
      <Field error={error}>
        <FieldRow>
          {['from', 'to'].map(end => (
            <DateField
              key={end}
              short
              label={t(`timesheets.export.${end}`)}
              invalid={Boolean(error)}
              value={range[end]}
              onChange={date => onChange({...range, [end]: date})}
            />
          ))}
        </FieldRow>
      </Field>
    </>
  );
}

import {useTranslation} from 'react-i18next';
import PickerSheet from '@components/sheets/PickerSheet';
import useFormField from '@hooks/useFormField';
import useFormats from '@hooks/useFormats';
import useToday from '@hooks/useToday';
import SheetField from './SheetField';

/** A `YYYY-MM-DD` date. `short` leaves out the year, to fit half a row. */
export default function DateField({short, clearable, ...props}) {
  const {t} = useTranslation();
  const {day, fullDate} = useFormats();
  const today = useToday();
  const {ref, value, error, setValue} = useFormField(props);
  const format = short ? day : fullDate;
  return (
    <SheetField
      icon="calendar-blank-outline"
      {...props}
      ref={ref}
      error={error}
      text={value && format(value)}>
      {sheet => (
        <PickerSheet
          {...sheet}
          mode="date"
          value={value || today}
          shortcut={clearable && {label: t('common.clear'), value: ''}}
          onPick={setValue}
        />
      )}
    </SheetField>
  );
}

import PickerSheet from '@components/sheets/PickerSheet';
import useFormats from '@hooks/useFormats';
import useFormField from '@hooks/useFormField';
import useToday from '@hooks/useToday';
import SheetField from './SheetField';

/** A `YYYY-MM-DD` date. `short` leaves out the year, to fit half a row. */
export default function DateField({short, ...props}) {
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
          onPick={setValue}
        />
      )}
    </SheetField>
  );
}

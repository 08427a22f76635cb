import PickerSheet from '@components/sheets/PickerSheet';
import useFormats from '@hooks/useFormats';
import useFormField from '@hooks/useFormField';
import useToday from '@hooks/useToday';
import SheetField from './SheetField';

/** A `YYYY-MM-DD` date. To fit half a row, `short` leaves out this year, or another year's weekday. */
export default function DateField({short, ...props}) {
  const {shortDay, fullDate} = useFormats();
  const today = useToday();
  const {ref, value, error, setValue} = useFormField(props);
  const format = short ? shortDay : fullDate;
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

import {useTranslation} from 'react-i18next';
import PickerSheet from '@components/sheets/PickerSheet';
import useFormField from '@hooks/useFormField';
import useFormats from '@hooks/useFormats';
import SheetField from './SheetField';

/** An `HH:mm` wall-clock time. While it is empty, its wheels open at `startAt`. */
export default function TimeField({startAt = '09:00', clearable, ...props}) {
  const {t} = useTranslation();
  const {clockTime} = useFormats();
  const {ref, value, error, setValue} = useFormField(props);
  return (
    <SheetField
      icon="clock-outline"
      {...props}
      ref={ref}
      error={error}
      text={value && clockTime(value)}>
      {sheet => (
        <PickerSheet
          {...sheet}
          mode="time"
          value={value || startAt}
          shortcut={clearable && {label: t('common.clear'), value: ''}}
          onPick={setValue}
        />
      )}
    </SheetField>
  );
}

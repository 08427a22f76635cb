import OptionsSheet from '@components/sheets/OptionsSheet';
import useFormField from '@hooks/useFormField';
import SheetField from './SheetField';

/** One of `options`, or with `multiple` an array of them. `summary` stands in for their labels. */
export default function SelectField({
  options,
  multiple,
  emptyText,
  summary,
  ...props
}) {
  const {ref, value, error, setValue} = useFormField(props);
  const chosen = new Set(multiple ? value : [value]);
  const text = options
    .filter(option => chosen.has(option.value))
    .map(option => option.label)
    .join(', ');
  return (
    <SheetField
      icon="chevron-down"
      {...props}
      ref={ref}
      error={error}
      text={summary ?? text}>
      {sheet => (
        <OptionsSheet
          {...sheet}
          options={options}
          multiple={multiple}
          emptyText={emptyText}
          value={value ?? null}
          onSelect={setValue}
        />
      )}
    </SheetField>
  );
}

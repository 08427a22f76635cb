import Segmented from '@components/controls/Segmented';
import useFormField from '@hooks/useFormField';
import Field from './Field';

export default function SegmentedField({label, hint, options, ...binding}) {
  const {value, error, setValue} = useFormField(binding);
  return (
    <Field label={label} hint={hint} error={error}>
      <Segmented
        label={label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </Field>
  );
}

import useFormField from '@hooks/useFormField';
import Field from './Field';
import Input from './Input';

export default function TextField({
  name,
  value,
  error,
  onChange,
  label,
  hint,
  style,
  ...props
}) {
  const field = useFormField({name, value, error, onChange});
  return (
    <Field label={label} hint={hint} error={field.error} style={style}>
      <Input
        ref={field.ref}
        aria-label={label}
        value={String(field.value ?? '')}
        onChangeText={field.setValue}
        invalid={Boolean(field.error)}
        {...props}
      />
    </Field>
  );
}

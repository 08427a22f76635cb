import {FormikContext} from 'formik';
import {useContext, useImperativeHandle, useRef} from 'react';
import useFormField from '@hooks/useFormField';
import useWide from '@hooks/useWide';
import Field from './Field';
import Input from './Input';

export default function TextField({
  ref,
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
  const form = useContext(FormikContext);
  // On a phone, the same key only puts the keyboard away.
  const enterSubmits = useWide() && name && !props.multiline;
  const frame = useRef(null);
  const input = useRef(null);
  useImperativeHandle(ref ?? field.ref, () => ({
    focus() {
      input.current.focus();
      frame.current.reveal();
    },
  }));

  return (
    <Field
      ref={frame}
      label={label}
      hint={hint}
      error={field.error}
      style={style}>
      <Input
        ref={input}
        aria-label={label}
        value={String(field.value ?? '')}
        onChangeText={field.setValue}
        invalid={Boolean(field.error)}
        {...(enterSubmits && {
          onSubmitEditing: () => form.submit(),
          blurOnSubmit: false,
        })}
        {...props}
      />
    </Field>
  );
}

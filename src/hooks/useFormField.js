import {FormikContext, getIn} from 'formik';
import {useContext, useEffect, useRef} from 'react';

/** A field's state: the surrounding form's if it has a `name`, or else its own props. */
export default function useFormField({name, value, error, onChange}) {
  const form = useContext(FormikContext);
  const ref = useRef(null);
  const fields = name ? form.fields : null;

  useEffect(() => {
    fields?.set(name, ref);
    return () => {
      fields?.delete(name);
    };
  }, [fields, name]);

  if (!name) {
    return {ref, value, error, setValue: onChange};
  }
  return {
    ref,
    value: getIn(form.values, name),
    error: getIn(form.errors, name) ?? error,
    setValue(next) {
      form.setFieldValue(name, next);
      form.setFieldError(name, undefined);
      form.setStatus(undefined);
      onChange?.(next);
    },
  };
}

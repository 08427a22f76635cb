import {useFormik} from 'formik';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {announce} from '@utils/announce';
import {errorText} from '@utils/errors';

/** Formik's nested errors as `[path, text]` pairs. */
const listErrors = (errors, prefix = '') =>
  Object.entries(errors ?? {}).flatMap(([key, error]) =>
    typeof error === 'string'
      ? [[prefix + key, error]]
      : listErrors(error, `${prefix}${key}.`),
  );

/**
 * Formik, checked on submit. `onSubmit` gets the values as the schema cleans them. A refusal
 * that it throws goes to the field it names, or else becomes the form's `problem`.
 */
export default function useForm({initialValues, schema, onSubmit}) {
  // The fields on screen, by name, each with a ref to its input.
  const [fields] = useState(() => new Map());

  function pointTo(name, text) {
    fields.get(name)?.current?.focus();
    announce(text);
  }

  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    validateOnChange: false,
    validateOnBlur: false,
    async onSubmit(values, {setFieldError, setStatus}) {
      Keyboard.dismiss();
      try {
        await onSubmit(schema?.cast(values, {assert: false}) ?? values);
      } catch (error) {
        const name = error?.details?.field;
        if (fields.has(name)) {
          setFieldError(name, errorText(error));
          pointTo(name, errorText(error));
        } else {
          setStatus(error);
        }
      }
    },
  });

  async function submit() {
    if (formik.isSubmitting) {
      return;
    }
    formik.setStatus(undefined);
    const order = [...fields.keys()];
    const [first] = listErrors(await formik.validateForm()).sort(
      ([a], [b]) => order.indexOf(a) - order.indexOf(b),
    );
    if (first) {
      pointTo(...first);
    } else {
      await formik.submitForm();
    }
  }

  const errors = listErrors(formik.errors);
  const problem = formik.status
    ? errorText(formik.status)
    : errors.find(([name]) => !fields.has(name))?.[1];

  return {...formik, fields, submit, problem, hasErrors: errors.length > 0};
}

import {FormikProvider} from 'formik';
import Sheet from './Sheet';
import SheetActions from './SheetActions';

/** A sheet with the fields of a `form` from `useForm`, which its action submits. */
export default function FormSheet({
  form,
  title,
  onClose,
  children,
  ...actions
}) {
  return (
    <Sheet
      visible
      onClose={onClose}
      title={title}
      locked={form.dirty || form.isSubmitting}
      footer={
        <SheetActions
          {...actions}
          busy={form.isSubmitting}
          error={form.problem}
          onCancel={onClose}
          onConfirm={form.submit}
        />
      }>
      <FormikProvider value={form}>{children}</FormikProvider>
    </Sheet>
  );
}

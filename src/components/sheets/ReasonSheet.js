import {LIMITS} from '@punchwell/rules/limits';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import ReasonField from '@components/inputs/ReasonField';
import Text from '@components/text/Text';
import useForm from '@hooks/useForm';
import {optionalText, reasonText} from '@utils/schemas';
import FormSheet from './FormSheet';

const REQUIRED = object({reason: reasonText()});
const OPTIONAL = object({reason: optionalText(LIMITS.reason)});

function ReasonForm({
  onClose,
  onConfirm,
  title,
  text,
  label,
  placeholder,
  hint,
  usual,
  optional,
  children,
  ...actions
}) {
  const {t} = useTranslation();
  const form = useForm({
    initialValues: {reason: ''},
    schema: optional ? OPTIONAL : REQUIRED,
    async onSubmit({reason}) {
      await onConfirm(reason);
      onClose();
    },
  });
  return (
    <FormSheet {...actions} form={form} title={title} onClose={onClose}>
      {text ? <Text color="secondary">{text}</Text> : null}
      {children}
      <ReasonField
        usual={usual}
        label={
          label ?? (optional ? t('common.reasonOptional') : t('common.reason'))
        }
        placeholder={placeholder}
        hint={hint}
      />
    </FormSheet>
  );
}

/** A decision that takes a reason. It closes once `onConfirm(reason)` resolves. */
export default function ReasonSheet({visible, ...props}) {
  return visible ? <ReasonForm {...props} /> : null;
}

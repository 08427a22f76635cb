import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import ErrorNotice from '@components/feedback/ErrorNotice';

/** Cancel beside a sheet's action. Its error shows here, since a toast would lie under the sheet. */
export default function SheetActions({
  error,
  condition,
  busy,
  danger,
  disabled,
  cancelLabel,
  confirmLabel,
  onCancel,
  onConfirm,
}) {
  const {t} = useTranslation();
  return (
    <>
      <ErrorNotice error={error} />
      {condition}
      <ButtonRow>
        <Button
          kind="secondary"
          label={cancelLabel ?? t('common.cancel')}
          disabled={busy}
          onPress={onCancel}
        />
        <Button
          kind={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={busy}
          disabled={disabled}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
}

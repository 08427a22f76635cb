import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';

/** Asks before an unsent `punch` is dropped. It is hidden without one. */
export default function DiscardSheet({punch, onClose}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {punches} = useServices();
  return punch ? (
    <ConfirmSheet
      visible
      danger
      icon="delete-outline"
      title={t('clock.discard.title')}
      text={t('clock.discard.text', {
        punch: t(`clock.punch.${punch.kind}`),
        time: f.time(punch.at),
      })}
      cancelLabel={t('clock.discard.keep')}
      confirmLabel={t('clock.discard.confirm')}
      onConfirm={() => punches.discard(punch.clientId)}
      onClose={onClose}
    />
  ) : null;
}

import {useTranslation} from 'react-i18next';
import ReasonSheet from '@components/sheets/ReasonSheet';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';
import {WAITING} from '@redux/slices/punches';
import {toast} from '@utils/toast';

/** Sends `request`, which is `{at, siteId, refusal}`, with a note. It is hidden without one. */
export default function AskManagerSheet({request, onAsked, onClose}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {punches} = useServices();

  async function ask(note) {
    const {status} = await punches.askManager({...request, note});
    toast.success(
      status === WAITING ? t('clock.ask.saved') : t('clock.ask.sent'),
    );
    await onAsked?.();
  }

  return request ? (
    <ReasonSheet
      visible
      optional
      title={t('clock.ask.title')}
      text={t('clock.ask.text', {time: f.time(request.at)})}
      label={t('clock.ask.note')}
      placeholder={t('clock.ask.placeholder')}
      confirmLabel={t('clock.ask.send')}
      onConfirm={ask}
      onClose={onClose}
    />
  ) : null;
}

import {CONSENT_VERSION} from '@punchwell/rules/faceCheck';
import {useTranslation} from 'react-i18next';
import ConsentPoints from '@components/text/ConsentPoints';
import Text from '@components/text/Text';
import useAction from '@hooks/useAction';
import {useAgreeAgainMutation} from '@redux/endpoints/privacy';
import {toast} from '@utils/toast';
import Sheet from './Sheet';
import SheetActions from './SheetActions';

/** Today's consent, for someone who enrolled under an earlier one. */
export default function NewConsentSheet({onClose, onDecline = onClose}) {
  const {t} = useTranslation();
  const [agreeAgain] = useAgreeAgainMutation();
  const {run, busy, error} = useAction(async () => {
    await agreeAgain({consentVersion: CONSENT_VERSION}).unwrap();
    toast.success(t('face.renew.done'));
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('face.renew.title')}
      locked={busy}
      onClose={onClose}
      footer={
        <SheetActions
          error={error}
          busy={busy}
          cancelLabel={t('face.renew.decline')}
          confirmLabel={t('clock.consent.agree')}
          onCancel={onDecline}
          onConfirm={run}
        />
      }>
      <Text color="secondary">{t('face.renew.text')}</Text>
      <ConsentPoints />
    </Sheet>
  );
}

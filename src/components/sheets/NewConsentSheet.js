import {CONSENT_VERSION} from '@punchwell/rules/faceCheck';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import ErrorNotice from '@components/feedback/ErrorNotice';
import ConsentPoints from '@components/text/ConsentPoints';
import Text from '@components/text/Text';
import useAction from '@hooks/useAction';
import {useAgreeAgainMutation} from '@redux/endpoints/privacy';
import {toast} from '@utils/toast';
import Sheet from './Sheet';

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
        <>
          <ErrorNotice error={error} />
          <ButtonRow>
            <Button
              kind="secondary"
              label={t('face.renew.decline')}
              disabled={busy}
              onPress={onDecline}
            />
            <Button
              label={t('clock.consent.agree')}
              busy={busy}
              onPress={run}
            />
          </ButtonRow>
        </>
      }>
      <Text color="secondary">{t('face.renew.text')}</Text>
      <ConsentPoints />
    </Sheet>
  );
}

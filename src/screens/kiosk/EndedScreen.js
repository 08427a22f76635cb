import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Verdict from '@components/feedback/Verdict';
import Screen from '@components/layout/Screen';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {WIDTHS} from '@constants/layout';
import useAction from '@hooks/useAction';
import {useKioskGate} from '@providers/KioskGate';
import {useServices} from '@providers/RuntimeProvider';
import {selectKioskEnding, selectKioskUnsent} from '@redux/kioskSelectors';
import {REFUSED} from '@redux/slices/punches';
import PairingForm from './PairingForm';
import UnsentList from './UnsentList';

const COLUMN = {alignSelf: 'center', width: '100%', maxWidth: WIDTHS.narrow};
const VERDICT = {flexGrow: 0, paddingVertical: 24};

function ClearButton({count}) {
  const {t} = useTranslation();
  const {session} = useServices();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        kind="dangerLink"
        label={t('kiosk.ended.clear')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        danger
        visible={isAsking}
        icon="trash-can-outline"
        title={t('kiosk.ended.clearTitle')}
        text={
          count > 0
            ? t('kiosk.ended.clearLoses', {count})
            : t('kiosk.ended.clearText')
        }
        confirmLabel={t('common.clear')}
        onConfirm={session.clear}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

/** The server no longer takes this kiosk's token: a manager has ended it, or a restore has lost it. */
export default function EndedScreen() {
  const {t} = useTranslation();
  const {session, punches} = useServices();
  const {backToSignIn} = useKioskGate();
  const isUnknown = useSelector(selectKioskEnding) === 'kiosk_unknown';
  const isCleared = useSelector(state => state.kiosk.isCleared);
  const unsent = useSelector(selectKioskUnsent);
  const send = useAction(() => punches.sendNow());

  if (isCleared) {
    return (
      <Screen
        plain
        offlineText={null}
        footer={
          <Button label={t('kiosk.ended.toSignIn')} onPress={backToSignIn} />
        }>
        <Verdict
          icon="tablet"
          tone="slate"
          title={t('kiosk.ended.title')}
          text={t('kiosk.ended.cleared')}
        />
      </Screen>
    );
  }

  // Anyone may be standing here, so nothing can be thrown away while the server might still take it.
  const areRefused =
    unsent.length > 0 && unsent.every(({status}) => status === REFUSED);
  const text =
    (isUnknown && 'unknownText') || (areRefused ? 'refused' : 'sending');
  return (
    <Screen
      plain
      contentStyle={COLUMN}
      offlineText={t('clock.waiting.offline')}>
      <Verdict
        icon={isUnknown ? 'link-variant-off' : 'cloud-upload-outline'}
        tone="yellow"
        title={t(isUnknown ? 'kiosk.ended.unknownTitle' : 'kiosk.ended.title')}
        text={t(`kiosk.ended.${text}`)}
        style={VERDICT}
      />
      {isUnknown ? (
        <PairingForm onCode={session.pairAgain} />
      ) : (
        <Button
          kind="secondary"
          label={t('clock.waiting.sendNow')}
          busy={send.busy}
          onPress={send.run}
        />
      )}
      {unsent.length > 0 ? <UnsentList punches={unsent} /> : null}
      {isUnknown || areRefused ? <ClearButton count={unsent.length} /> : null}
    </Screen>
  );
}

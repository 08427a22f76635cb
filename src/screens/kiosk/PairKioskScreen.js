import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import Picture from '@components/feedback/Picture';
import Screen from '@components/layout/Screen';
import {useKioskGate} from '@providers/KioskGate';
import {useDevice, useEmployers} from '@providers/RuntimeProvider';
import {usePairKioskMutation} from '@redux/endpoints/kioskTablet';
import {selectLanguage} from '@redux/selectors';
import AuthIntro from '@screens/auth/AuthIntro';
import PairingForm from './PairingForm';

/** Turns this device into the kiosk that a manager's code names. */
export default function PairKioskScreen() {
  const {t} = useTranslation();
  const {permissions, page} = useDevice();
  const {showing, listed, runtimes, signOutAll} = useEmployers();
  const {becomeKiosk} = useKioskGate();
  const language = useSelector(selectLanguage);
  const [pair] = usePairKioskMutation();

  async function onCode(code) {
    const answer = await pair(code).unwrap();
    page?.forgetAddress();
    await signOutAll();
    await becomeKiosk(answer, {url: showing.url, language});
    // Now, while the manager is here to answer, and not in the middle of someone's clock-in.
    for (const name of ['camera', 'location']) {
      await permissions.request(name).catch(() => {});
    }
  }

  return (
    <Screen plain title="" offlineText={t('common.form.offline')}>
      <AuthIntro
        picture={<Picture name="kiosk" width={130} />}
        title={t('kiosk.pair.title')}
        text={t('kiosk.pair.text')}
      />
      {runtimes().length > 0 ? (
        <Notice tone="yellow" text={t('kiosk.pair.signsOut')} />
      ) : null}
      {listed.some(({unsent}) => unsent > 0) ? (
        <Notice tone="yellow" text={t('kiosk.pair.unsent')} />
      ) : null}
      <PairingForm autoFocus onCode={onCode} />
    </Screen>
  );
}

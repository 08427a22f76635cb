import {useTranslation} from 'react-i18next';
import Screen from '@components/layout/Screen';
import {useChangePinMutation} from '@redux/endpoints/kioskTablet';
import {toast} from '@utils/toast';
import PinPad from '../turn/PinPad';
import Prompt from '../turn/Prompt';
import useNewPin from '../turn/useNewPin';

export default function ChangePinScreen({navigation}) {
  const {t} = useTranslation();
  const [changePin] = useChangePinMutation();
  const {prompt, pad} = useNewPin(async pin => {
    await changePin(pin).unwrap();
    toast.success(t('kiosk.visit.pinChanged'));
    navigation.goBack();
  });
  return (
    <Screen
      plain
      title={t('kiosk.visit.changePin')}
      offlineText={t('common.form.offline')}>
      <Prompt {...prompt} />
      <PinPad {...pad} />
    </Screen>
  );
}

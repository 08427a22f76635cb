import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import LoadingState from '@components/feedback/LoadingState';
import Screen from '@components/layout/Screen';
import useAction from '@hooks/useAction';
import {ProvideRuntime} from '@providers/RuntimeProvider';
import {selectHasSynced} from '@redux/selectors';
import FaceEnrolmentScreen from '@screens/employee/enrolment/FaceEnrolmentScreen';
import FirstFetch from '@screens/session/FirstFetch';
import {stepAfterSetUp} from './steps';

function Enrolment({onClose}) {
  const {t} = useTranslation();
  return useSelector(selectHasSynced) ? (
    <FaceEnrolmentScreen navigation={{goBack: onClose}} />
  ) : (
    <FirstFetch>
      <Button kind="link" label={t('clock.enrol.notNow')} onPress={onClose} />
    </FirstFetch>
  );
}

/** A phone's own enrolment and consent, on the `runtime` of the person's visit. */
export default function EnrolStep({door, runtime, go}) {
  const finish = useAction(async () => go(await stepAfterSetUp(door)));
  return finish.busy ? (
    <Screen plain offlineText={null}>
      <LoadingState />
    </Screen>
  ) : (
    <ProvideRuntime runtime={runtime}>
      <Enrolment onClose={finish.run} />
    </ProvideRuntime>
  );
}

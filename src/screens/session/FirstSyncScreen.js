import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ErrorState from '@components/feedback/ErrorState';
import LoadingState from '@components/feedback/LoadingState';
import Screen from '@components/layout/Screen';
import {useServices} from '@providers/RuntimeProvider';
import SwitchEmployerButton from '@screens/employers/SwitchEmployerButton';

const OFFLINE = {code: 'offline'};

const selectFailure = ({connection}) =>
  !connection.syncing && (connection.online ? connection.syncError : OFFLINE);

/** Shown between signing in and having the records that every other screen needs. */
export default function FirstSyncScreen() {
  const {t} = useTranslation();
  const {session, sync} = useServices();
  const failure = useSelector(selectFailure);

  const waysOut = (
    <>
      <SwitchEmployerButton />
      <Button
        kind="link"
        label={t('session.signOut')}
        onPress={session.signOut}
      />
    </>
  );
  return (
    <Screen plain offlineText={null} footer={failure ? waysOut : null}>
      {failure ? (
        <ErrorState error={failure} onRetry={sync.now} />
      ) : (
        <LoadingState text={t('session.loading')} />
      )}
    </Screen>
  );
}

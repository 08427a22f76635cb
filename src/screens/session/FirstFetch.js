import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ErrorState from '@components/feedback/ErrorState';
import LoadingState from '@components/feedback/LoadingState';
import Screen from '@components/layout/Screen';
import {useServices} from '@providers/RuntimeProvider';

const OFFLINE = {code: 'offline'};

const selectFailure = ({connection}) =>
  !connection.syncing && (connection.online ? connection.syncError : OFFLINE);

/** The wait for a runtime's first records. If they fail to come, its children are the ways out. */
export default function FirstFetch({children}) {
  const {t} = useTranslation();
  const {sync} = useServices();
  const failure = useSelector(selectFailure);
  return (
    <Screen plain offlineText={null} footer={failure ? children : null}>
      {failure ? (
        <ErrorState error={failure} onRetry={sync.now} />
      ) : (
        <LoadingState text={t('session.loading')} />
      )}
    </Screen>
  );
}

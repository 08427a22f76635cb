import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import EmptyState from '@components/feedback/EmptyState';
import LoadingState from '@components/feedback/LoadingState';
import Screen from '@components/layout/Screen';
import {selectOffline, selectRestoring} from '@redux/selectors';
import {routesAt, stateFromPath} from './linking';

const selectMayYetCome = state =>
  selectRestoring(state) ||
  (!selectOffline(state) &&
    (state.connection.syncing || state.records.loadingHistory));

/** For an address that opens nothing. If a sync brings the record that it names, it leads on. */
export default function NotFoundScreen({navigation, route}) {
  const {path} = route.params;
  const {t} = useTranslation();
  const store = useStore();
  const isFound = useSelector(state => routesAt(state, path) !== null);
  const mayYetCome = useSelector(selectMayYetCome);

  useEffect(() => {
    if (isFound) navigation.reset(stateFromPath(store.getState(), path));
  }, [isFound, navigation, path, store]);

  return (
    <Screen title="">
      {isFound || mayYetCome ? (
        <LoadingState />
      ) : (
        <EmptyState
          picture="search"
          title={t('web.notFound.title')}
          text={t('web.notFound.text')}
          action={{label: t('common.close'), onPress: navigation.goBack}}
        />
      )}
    </Screen>
  );
}

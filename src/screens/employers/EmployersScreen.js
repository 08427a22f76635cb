import {useTranslation} from 'react-i18next';
import {Provider, useSelector} from 'react-redux';
import Chips from '@components/badges/Chips';
import Button from '@components/buttons/Button';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Icon from '@components/icons/Icon';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import {useDevice, useEmployers} from '@providers/RuntimeProvider';
import {selectCurrentEntry, selectWaitingPunches} from '@redux/punchSelectors';
import {selectOrg, selectUserId} from '@redux/selectors';
import {hostOf} from '@utils/serverAddress';
import {toast} from '@utils/toast';

/** It reads its own employer's store, which need not be the one that is showing. */
function EmployerRow({employer: {url, unsent}, isShowing, onPress}) {
  const {t} = useTranslation();
  const org = useSelector(selectOrg);
  const isSignedIn = Boolean(useSelector(selectUserId));
  const isWorking = Boolean(useSelector(selectCurrentEntry));
  const waiting = useSelector(selectWaitingPunches).length;
  const count = isSignedIn ? waiting : unsent;
  const chips = [
    isWorking && {tone: 'blue', label: t('employers.state.working')},
    !isSignedIn && {tone: 'slate', label: t('employers.state.signedOut')},
    count > 0 && {tone: 'yellow', label: t('employers.state.unsent', {count})},
  ];
  return (
    <ListRow
      role="radio"
      aria-checked={isShowing}
      icon="office-building-outline"
      tone={isSignedIn ? 'blue' : 'slate'}
      label={org?.name ?? t('employers.unnamed')}
      detail={url ? hostOf(url) : t('employers.unknown.title')}
      right={isShowing ? <Icon name="check" color="brandText" /> : null}
      chevron={!isShowing}
      onPress={onPress}>
      <Chips chips={chips} />
    </ListRow>
  );
}

export default function EmployersScreen({navigation}) {
  const {t} = useTranslation();
  const {links, page} = useDevice();
  const {showing, listed, preset, show, signInAt} = useEmployers();

  function leaveFor(change) {
    navigation.popToTop();
    // Or the next employer would open on this screen.
    page?.forgetAddress();
    change.catch(toast.error);
  }

  // A browser reaches only the server that it came from.
  const add = () =>
    links ? navigation.navigate(ROUTES.CONNECT) : leaveFor(signInAt(preset));

  return (
    <Screen
      title={t('employers.title')}
      offlineText={null}
      footer={
        <Button
          kind="secondary"
          icon="plus"
          label={t('employers.add')}
          onPress={add}
        />
      }>
      <RowGroup>
        {listed.map(employer => (
          <Provider key={employer.id} store={employer.runtime.store}>
            <EmployerRow
              employer={employer}
              isShowing={employer.id === showing.id}
              onPress={() => leaveFor(show(employer.id))}
            />
          </Provider>
        ))}
      </RowGroup>
      <Text variant="note" color="secondary">
        {t(listed.length > 1 ? 'employers.apart' : 'employers.single')}
      </Text>
    </Screen>
  );
}

import {createSelector} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import IconButton from '@components/buttons/IconButton';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Segmented from '@components/controls/Segmented';
import EmptyState from '@components/feedback/EmptyState';
import NotLoaded from '@components/feedback/NotLoaded';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';
import {
  useDeletionRegisterQuery,
  useErasePersonMutation,
} from '@redux/endpoints/privacy';
import {selectUsers} from '@redux/selectors';
import {selectTeam} from '@redux/teamSelectors';
import {toast} from '@utils/toast';
import ErasureSheet from './ErasureSheet';
import RegisterLine from './RegisterLine';
import useFollowErasures from './useFollowErasures';

const PICTURES = {requests: 'shield', deactivated: 'people'};

const selectPeopleRevision = createSelector([selectUsers], users =>
  Object.values(users).reduce(
    (last, {revision}) => Math.max(last, revision),
    0,
  ),
);

function DeactivatedRow({person, onErase}) {
  const {t} = useTranslation();
  const f = useFormats();
  return (
    <RowGroup>
      <ListRow
        label={person.name}
        detail={t('privacy.register.since', {
          date: f.date(person.deactivatedAt),
        })}
        right={
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t('privacy.register.erase', {name: person.name})}
            onPress={() => onErase(person)}
          />
        }
      />
    </RowGroup>
  );
}

/** For managers: every deletion request, and the deactivated people whom they may erase. */
export default function RegisterScreen({route}) {
  const {t} = useTranslation();
  const {sync} = useServices();
  const [view, setView] = useState(route.params?.view ?? 'requests');
  const [erasing, setErasing] = useState(null);
  const deactivated = useSelector(selectTeam).filter(({active}) => !active);
  const register = useDeletionRegisterQuery();
  const revision = useSelector(selectPeopleRevision);
  useFollowErasures(register.data, revision, register.refetch);
  const [erasePerson] = useErasePersonMutation();

  async function erase() {
    const {status} = await erasePerson(erasing.id).unwrap();
    await sync.now();
    setView('requests');
    toast.success(t(`privacy.register.${status}`));
  }

  const empty = (
    <EmptyState
      picture={PICTURES[view]}
      title={t(`privacy.register.${view}.none`)}
      text={t(`privacy.register.${view}.text`)}
    />
  );
  const list =
    view === 'requests'
      ? {
          data: register.data ?? [],
          renderItem: ({item}) => <RegisterLine request={item} />,
          ListEmptyComponent: register.data ? (
            empty
          ) : (
            <NotLoaded query={register} />
          ),
        }
      : {
          data: deactivated,
          renderItem: ({item}) => (
            <DeactivatedRow person={item} onErase={setErasing} />
          ),
          ListEmptyComponent: empty,
        };

  return (
    <>
      <Screen
        title={t('settings.deletionRegister')}
        offlineText={t('privacy.offline')}
        onRefresh={() => Promise.all([register.refetch(), sync.now()])}
        top={
          <Segmented
            label={t('settings.deletionRegister')}
            options={Object.keys(PICTURES).map(value => ({
              value,
              label: t(`privacy.register.${value}.tab`),
            }))}
            value={view}
            onChange={setView}
          />
        }
        list={list}>
        {list.data.length > 0 ? (
          <Text variant="note" color="secondary">
            {t(`privacy.register.${view}.text`)}
          </Text>
        ) : null}
      </Screen>
      {erasing ? (
        <ErasureSheet
          scope="account"
          wording="person"
          values={{
            name: erasing.name,
            context: erasing.email ? undefined : 'noEmail',
          }}
          onConfirm={erase}
          onClose={() => setErasing(null)}
        />
      ) : null}
    </>
  );
}

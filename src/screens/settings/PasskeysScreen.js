import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import IconButton from '@components/buttons/IconButton';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import EmptyState from '@components/feedback/EmptyState';
import ErrorNotice from '@components/feedback/ErrorNotice';
import NotLoaded from '@components/feedback/NotLoaded';
import Screen from '@components/layout/Screen';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import Text from '@components/text/Text';
import useAction from '@hooks/useAction';
import useFormats from '@hooks/useFormats';
import {useDevice} from '@providers/RuntimeProvider';
import {
  useAddPasskeyMutation,
  useNewPasskeyOptionsMutation,
  usePasskeysQuery,
  useRemovePasskeyMutation,
} from '@redux/endpoints/account';
import {toast} from '@utils/toast';

function PasskeyList({passkeys, onRemove}) {
  const {t} = useTranslation();
  const {date} = useFormats();
  if (passkeys.length === 0) {
    return (
      <EmptyState
        picture="shield"
        title={t('settings.passkeys.none')}
        text={t('settings.passkeys.text')}
      />
    );
  }
  return (
    <>
      <Text color="secondary">{t('settings.passkeys.text')}</Text>
      <RowGroup>
        {passkeys.map(({id, name, createdAt, lastUsedAt}) => (
          <ListRow
            key={id}
            icon="account-key-outline"
            tone="blue"
            label={name}
            detail={
              lastUsedAt
                ? t('settings.passkeys.usedOn', {date: date(lastUsedAt)})
                : t('settings.passkeys.addedOn', {date: date(createdAt)})
            }
            right={
              <IconButton
                icon="trash-can-outline"
                color="error"
                label={t('settings.passkeys.remove', {name})}
                onPress={() => onRemove({id, name})}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export default function PasskeysScreen() {
  const {t} = useTranslation();
  const device = useDevice();
  const query = usePasskeysQuery();
  const passkeys = query.data;
  const [newOptions] = useNewPasskeyOptionsMutation();
  const [addPasskey] = useAddPasskeyMutation();
  const [removePasskey] = useRemovePasskeyMutation();
  const [removing, setRemoving] = useState(null);

  const add = useAction(async () => {
    const response = await device.passkeys.create(await newOptions().unwrap());
    if (response) {
      await addPasskey({response, name: device.info.model}).unwrap();
      toast.success(t('settings.passkeys.added'));
    }
  });

  async function remove() {
    await removePasskey(removing.id).unwrap();
    toast.success(t('settings.passkeys.removed'));
  }

  return (
    <Screen
      title={t('settings.passkeys.title')}
      offlineText={t('common.form.offline')}
      footer={
        passkeys && (
          <>
            <ErrorNotice
              error={
                add.error?.code === 'passkey_failed'
                  ? t('settings.passkeys.failed')
                  : add.error
              }
            />
            <Button
              icon="plus"
              label={t('settings.passkeys.add')}
              busy={add.busy}
              onPress={add.run}
            />
          </>
        )
      }>
      {passkeys ? (
        <PasskeyList passkeys={passkeys} onRemove={setRemoving} />
      ) : (
        <NotLoaded query={query} />
      )}
      <ConfirmSheet
        visible={removing !== null}
        onClose={() => setRemoving(null)}
        danger
        icon="trash-can-outline"
        title={t('settings.passkeys.removeTitle')}
        text={t('settings.passkeys.removeText', {name: removing?.name})}
        confirmLabel={t('common.remove')}
        onConfirm={remove}
      />
    </Screen>
  );
}

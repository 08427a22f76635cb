import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import IconButton from '@components/buttons/IconButton';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import NotLoaded from '@components/feedback/NotLoaded';
import Screen from '@components/layout/Screen';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import {
  useEndSessionsMutation,
  useSessionsQuery,
} from '@redux/endpoints/account';
import {toast} from '@utils/toast';

function SessionRow({session, onEnd}) {
  const {t} = useTranslation();
  const {date} = useFormats();
  const name = session.device ?? t('auth.sessions.unnamed');
  const lines = [
    t('auth.sessions.since', {date: date(session.createdAt)}),
    onEnd && t('auth.sessions.used', {date: date(session.lastUsedAt)}),
  ];
  return (
    <ListRow
      icon="cellphone"
      tone={onEnd ? 'slate' : 'blue'}
      label={name}
      detail={lines.filter(Boolean).join('\n')}
      right={
        onEnd && (
          <IconButton
            icon="logout"
            color="error"
            label={t('auth.sessions.end', {name})}
            onPress={() => onEnd({id: session.id, name})}
          />
        )
      }
    />
  );
}

/** Where the person is signed in. This phone is signed out from Settings, which warns of unsent punches. */
export default function SessionsScreen() {
  const {t} = useTranslation();
  const query = useSessionsQuery();
  const [endSessions] = useEndSessionsMutation();
  // `{id, name}` for one session, or `{}` for all the others.
  const [ending, setEnding] = useState(null);
  const own = query.data?.find(({current}) => current);
  const others = query.data?.filter(({current}) => !current) ?? [];

  async function end() {
    const {error} = await endSessions(ending.id);
    if (error && error.code !== 'not_found') throw error;
    toast.success(t('auth.sessions.ended'));
  }

  return (
    <Screen
      title={t('auth.sessions.title')}
      offlineText={t('common.form.offline')}
      footer={
        others.length > 1 ? (
          <Button
            kind="secondary"
            label={t('auth.sessions.endAll')}
            onPress={() => setEnding({})}
          />
        ) : null
      }>
      {own ? (
        <RowGroup title={t('auth.sessions.own')}>
          <SessionRow session={own} />
        </RowGroup>
      ) : (
        <NotLoaded query={query} />
      )}
      {others.length > 0 ? (
        <RowGroup title={t('auth.sessions.others')}>
          {others.map(session => (
            <SessionRow key={session.id} session={session} onEnd={setEnding} />
          ))}
        </RowGroup>
      ) : null}
      {own && others.length === 0 ? (
        <Text color="secondary" center>
          {t('auth.sessions.none')}
        </Text>
      ) : null}
      <ConfirmSheet
        visible={ending !== null}
        onClose={() => setEnding(null)}
        danger
        icon="logout"
        title={
          ending?.id
            ? t('auth.sessions.endTitle', {name: ending.name})
            : t('auth.sessions.endAllTitle')
        }
        text={t('auth.sessions.endText')}
        confirmLabel={t('settings.signOut.confirm')}
        onConfirm={end}
      />
    </Screen>
  );
}

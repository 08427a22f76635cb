import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import Notice from '@components/feedback/Notice';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {useServices} from '@providers/RuntimeProvider';
import {selectWaitingPunches} from '@redux/punchSelectors';

export default function SignOutRow() {
  const {t} = useTranslation();
  const {session} = useServices();
  const count = useSelector(selectWaitingPunches).length;
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        danger
        icon="logout"
        label={t('settings.signOut.action')}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        visible={open}
        onClose={() => setOpen(false)}
        danger
        icon="logout"
        title={t('settings.signOut.title')}
        text={t('settings.signOut.text')}
        confirmLabel={t('settings.signOut.confirm')}
        onConfirm={session.signOut}>
        {count > 0 ? (
          <Notice tone="yellow" text={t('settings.signOut.waiting', {count})} />
        ) : null}
      </ConfirmSheet>
    </>
  );
}

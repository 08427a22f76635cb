import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import Notice from '@components/feedback/Notice';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {useEmployers, usePage, useServices} from '@providers/RuntimeProvider';
import {selectWaitingPunches} from '@redux/punchSelectors';
import {selectOrg} from '@redux/selectors';

export default function SignOutRow() {
  const {t} = useTranslation();
  const {session} = useServices();
  const {showing, runtimes, leaveBrowser} = useEmployers();
  const others = runtimes().filter(runtime => runtime !== showing.runtime);
  // A computer may be shared, so nobody stays signed in to it.
  const leavesAll = Boolean(usePage());
  const alsoLeaving = leavesAll ? others : [];
  const count = [
    useSelector(selectWaitingPunches),
    ...alsoLeaving.map(({store}) => selectWaitingPunches(store.getState())),
  ].flat().length;
  const name = useSelector(selectOrg)?.name;
  const leavesOne = others.length > 0 && !leavesAll;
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
        title={t(
          leavesOne ? 'employers.signOut.title' : 'settings.signOut.title',
          {name},
        )}
        text={t('settings.signOut.text')}
        confirmLabel={t('settings.signOut.confirm')}
        onConfirm={leavesAll ? leaveBrowser : session.signOut}>
        {others.length > 0 ? (
          <Notice text={t(`employers.signOut.${leavesAll ? 'all' : 'one'}`)} />
        ) : null}
        {count > 0 ? (
          <Notice tone="yellow" text={t('settings.signOut.waiting', {count})} />
        ) : null}
      </ConfirmSheet>
    </>
  );
}

import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {useEmployers} from '@providers/RuntimeProvider';
import {selectOrg, selectUserId} from '@redux/selectors';
import ConnectSheet from './ConnectSheet';
import Host from './Host';

/** Asks about the server that a link has named. A link alone never connects to one. */
export default function LinkPrompt() {
  const {t} = useTranslation();
  const {offered, decline, showing, signInAt} = useEmployers();
  const state = showing.runtime.store.getState();

  // It may be an old invitation, or one from a second organisation on the same server.
  return offered && offered === showing.url && selectUserId(state) ? (
    <ConfirmSheet
      visible
      onClose={decline}
      icon="office-building-outline"
      title={t('employers.already.title', {
        name: selectOrg(state)?.name ?? t('employers.unnamed'),
      })}
      text={t('employers.already.text')}
      cancelLabel={t('employers.already.stay')}
      confirmLabel={t('employers.add')}
      onConfirm={() => signInAt(offered)}>
      <Host url={offered} />
    </ConfirmSheet>
  ) : (
    <ConnectSheet url={offered} onClose={decline} />
  );
}

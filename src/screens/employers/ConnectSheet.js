import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {useEmployers} from '@providers/RuntimeProvider';
import {hostOf} from '@utils/serverAddress';
import Host from './Host';

/** Shows a server's host, and sends it nothing until the person agrees. */
export default function ConnectSheet({url, onClose}) {
  const {t} = useTranslation();
  const {connect} = useEmployers();

  async function agree() {
    const problem = await connect(url);
    if (problem) throw t(`employers.problems.${problem}`, {host: hostOf(url)});
  }

  return (
    <ConfirmSheet
      visible={Boolean(url)}
      onClose={onClose}
      icon="web"
      title={t('employers.confirm.title')}
      text={t('employers.confirm.text')}
      confirmLabel={t('employers.confirm.action')}
      onConfirm={agree}>
      {url ? <Host url={url} /> : null}
    </ConfirmSheet>
  );
}

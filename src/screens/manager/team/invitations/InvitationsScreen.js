import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import useAction from '@hooks/useAction';
import {useDevice, useEmployers} from '@providers/RuntimeProvider';
import {useDownloadPosterMutation} from '@redux/endpoints/invitations';
import Host from '@screens/employers/Host';
import UnknownServerNotice from '@screens/employers/UnknownServerNotice';
import {toast} from '@utils/toast';
import InviteAllNotice from './InviteAllNotice';
import QrCode from './QrCode';

/** The QR code that leads to /join. It holds no secret: only someone who was added can sign in. */
export default function InvitationsScreen() {
  const {t} = useTranslation();
  const {share} = useDevice();
  const {url} = useEmployers().showing;
  const [downloadPoster] = useDownloadPosterMutation();
  const poster = useAction(() =>
    downloadPoster().unwrap().then(share.file).catch(toast.error),
  );

  return (
    <Screen
      title={t('invitations.title')}
      footer={
        <Button
          icon="printer-outline"
          label={t('invitations.poster')}
          busy={poster.busy}
          onPress={poster.run}
        />
      }>
      <UnknownServerNotice />
      {url ? (
        <Card>
          <QrCode text={`${url}/join`} label={t('invitations.code')} />
          <Host url={url} />
          <Text variant="note" color="secondary" center>
            {t('invitations.how')}
          </Text>
        </Card>
      ) : null}
      <InviteAllNotice />
    </Screen>
  );
}

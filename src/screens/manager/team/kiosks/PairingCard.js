import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {useEmployers} from '@providers/RuntimeProvider';
import {useRenewKioskCodeMutation} from '@redux/endpoints/kiosks';
import {hostOf} from '@utils/serverAddress';
import {toast} from '@utils/toast';
import Consequences from '../Consequences';
import ShownCode from './ShownCode';

/** How to pair a tablet. The server keeps no code, so only one that was `added` or asked for here shows. */
export default function PairingCard({kioskId, added}) {
  const {t} = useTranslation();
  const f = useFormats();
  const now = useNow();
  const {url} = useEmployers().showing;
  const [renew, renewal] = useRenewKioskCodeMutation();
  const given = renewal.isUninitialized ? added : renewal.data;
  const works = now < given?.codeExpiresAt;

  return (
    <Card>
      <Text variant="section" role="heading" aria-level={2}>
        {t('kiosks.pairing.title')}
      </Text>
      {works ? (
        <ShownCode
          code={given.code}
          caption={t('kiosks.pairing.until', {
            time: f.time(given.codeExpiresAt),
          })}
        />
      ) : null}
      <Consequences
        lines={[
          {
            icon: 'numeric-1-circle-outline',
            text: t('kiosks.pairing.signedOut'),
          },
          {
            icon: 'numeric-2-circle-outline',
            text: [
              t('kiosks.pairing.inApp', {link: t('kiosk.pair.link')}),
              url &&
                t('kiosks.pairing.inBrowser', {
                  url: `${hostOf(url)}/app/kiosk`,
                }),
            ]
              .filter(Boolean)
              .join(' '),
          },
          {icon: 'numeric-3-circle-outline', text: t('kiosks.pairing.type')},
        ]}
      />
      <Button
        kind={works ? 'link' : 'primary'}
        label={t('kiosks.pairing.renew')}
        busy={renewal.isLoading}
        onPress={() => renew(kioskId).unwrap().catch(toast.error)}
      />
    </Card>
  );
}

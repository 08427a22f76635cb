import {ENDED_KIOSK_DAYS} from '@punchwell/rules/kiosks';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {useEndKioskMutation} from '@redux/endpoints/kiosks';
import {toast} from '@utils/toast';
import Consequences from '../Consequences';

export default function EndKioskButton({kiosk: {id, name, seenAt}}) {
  const {t} = useTranslation();
  const [endKiosk] = useEndKioskMutation();
  const [asking, setAsking] = useState(false);
  const line = (icon, key) => ({
    icon,
    text: t(`kiosks.end.${key}`, {days: ENDED_KIOSK_DAYS}),
  });

  async function end() {
    await endKiosk(id).unwrap();
    toast.success(t('kiosks.end.done', {name}));
  }

  return (
    <>
      <Button
        kind="dangerOutline"
        icon="link-variant-off"
        label={t('kiosks.end.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        visible={asking}
        onClose={() => setAsking(false)}
        icon="link-variant-off"
        title={t('kiosks.end.title', {name})}
        confirmLabel={t('kiosks.end.confirm')}
        onConfirm={end}>
        <Consequences
          lines={[
            line('clock-remove-outline', 'stops'),
            seenAt && line('cloud-upload-outline', 'queue'),
            line('chart-box-outline', 'hours'),
          ]}
        />
      </ConfirmSheet>
    </>
  );
}

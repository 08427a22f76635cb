import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import useAction from '@hooks/useAction';
import {useServices} from '@providers/RuntimeProvider';
import {toast} from '@utils/toast';

export default function SendNowButton() {
  const {t} = useTranslation();
  const {punches} = useServices();
  const {run, busy} = useAction(async () => {
    const {left} = await punches.sendEverything();
    if (left > 0) toast.error(t('clock.waiting.left', {count: left}));
    else toast.success(t('clock.waiting.sent'));
  });
  return (
    <Button
      icon="cloud-upload-outline"
      label={t('clock.waiting.sendNow')}
      busy={busy}
      onPress={run}
    />
  );
}

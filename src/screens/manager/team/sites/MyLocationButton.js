import {MAX_ACCURACY_M} from '@punchwell/rules/geofence';
import {Refusal} from '@punchwell/rules/refusal';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import Notice from '@components/feedback/Notice';
import useAction from '@hooks/useAction';
import useFormats from '@hooks/useFormats';
import {useDevice} from '@providers/RuntimeProvider';
import {allowLocation, freshFix} from '@services/position';
import {errorText} from '@utils/errors';
import {toast} from '@utils/toast';

// Their own texts speak of clocking in.
const NOT_ALLOWED = ['location_denied', 'location_approximate'];

// A phone's first fix can be a block away, and everyone's clock-in is measured from this one.
const isSharp = ({accuracyM}) => accuracyM <= 20;

export default function MyLocationButton({onFound}) {
  const {t} = useTranslation();
  const f = useFormats();
  const device = useDevice();

  const {run, busy, error} = useAction(async () => {
    await allowLocation(device);
    const fix = await freshFix(device, isSharp);
    const accuracy = f.distance(fix.accuracyM);
    if (fix.accuracyM > MAX_ACCURACY_M) {
      throw new Refusal('weak_fix', {accuracy});
    }
    onFound(fix);
    toast.success(t('team.site.located', {accuracy}));
  });

  const problem = NOT_ALLOWED.includes(error?.code)
    ? {
        text: t('team.site.notAllowed'),
        action: device.permissions.openSettings && {
          label: t('common.openSettings'),
          onPress: device.permissions.openSettings,
        },
      }
    : error && {text: errorText(error)};

  return (
    <>
      <Button
        kind="secondary"
        icon="crosshairs-gps"
        label={t('team.site.useMyLocation')}
        busy={busy}
        onPress={run}
      />
      {problem ? <Notice role="alert" tone="yellow" {...problem} /> : null}
    </>
  );
}

import {MINUTE_MS} from '@punchwell/rules/calendar';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Chip from '@components/badges/Chip';
import CameraScreen from '@components/camera/CameraScreen';
import FaceCheck from '@components/camera/FaceCheck';
import {useDevice, useServices} from '@providers/RuntimeProvider';
import {selectForeground} from '@redux/selectors';
import {refusedStep, stepAfter} from './steps';

/** Whoever comes back to the app later than this may no longer mean to clock in. */
const AWAY_LIMIT_MS = MINUTE_MS;

/** Takes the selfie, and clocks in with it. */
export default function SelfieStep({attempt, retake, onStep, onClose}) {
  const {t} = useTranslation();
  const {clock} = useDevice();
  const {punches} = useServices();
  const foreground = useSelector(selectForeground);
  const [openedAt] = useState(() => clock.now());
  const [sent, setSent] = useState(false);

  const onReturn = useEffectEvent(() => {
    if (!sent && clock.now() - openedAt > AWAY_LIMIT_MS)
      onStep({refusal: {code: 'interrupted'}});
  });
  useEffect(() => {
    if (foreground) onReturn();
  }, [foreground]);

  async function send(stills) {
    setSent(true);
    onStep({attempt, ...(await stepAfter(punches.clockIn(attempt, stills)))});
  }

  function onCameraError(error) {
    punches.noteRefusal(error);
    onStep({attempt, ...refusedStep(error)});
  }

  return (
    <CameraScreen
      title={t('clock.selfie.title')}
      closeLabel={sent ? t('common.close') : t('common.cancel')}
      onClose={onClose}>
      <Chip
        tone="green"
        icon="map-marker-check-outline"
        label={t('clock.selfie.atSite', {site: attempt.site.name})}
      />
      <FaceCheck
        withTurn={attempt.needsTurn}
        retake={retake}
        onStills={send}
        onError={onCameraError}
      />
    </CameraScreen>
  );
}

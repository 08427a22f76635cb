import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import Chip from '@components/badges/Chip';
import CameraScreen from '@components/camera/CameraScreen';
import Viewfinder from '@components/camera/Viewfinder';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useAnnouncement from '@hooks/useAnnouncement';
import useTheme from '@hooks/useTheme';
import useSelfie from './useSelfie';

const COUNTDOWN_MS = 1200;
// Someone whose first photo was no good needs time to find the light or the oval.
const RETAKE_COUNTDOWN_MS = 2400;

export default function SelfieStep({attempt, retake, onStep, onClose}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const countdownMs = retake ? RETAKE_COUNTDOWN_MS : COUNTDOWN_MS;
  const {camera, count, sent, running, onCameraError} = useSelfie({
    attempt,
    countdownMs,
    onStep,
  });
  const prompt = sent ? t('clock.selfie.checking') : t('clock.selfie.look');
  useAnnouncement(prompt);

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
      <Viewfinder
        ref={camera}
        sweepMs={running ? countdownMs : 0}
        onError={error => sent || onCameraError(error)}
      />
      <Text variant="title" color="onTone" role="status" center>
        {prompt}
      </Text>
      <View aria-hidden style={styles.count}>
        {sent ? (
          <ActivityIndicator size="large" color={colors.brand} />
        ) : (
          <Text variant="display" color="brand">
            {count}
          </Text>
        )}
      </View>
    </CameraScreen>
  );
}

const useStyles = makeStyles(() => ({
  count: {minHeight: 68, justifyContent: 'center'},
}));

import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import CameraDenied from '@components/camera/CameraDenied';
import CameraScreen from '@components/camera/CameraScreen';
import Viewfinder from '@components/camera/Viewfinder';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useAction from '@hooks/useAction';
import useAnnouncement from '@hooks/useAnnouncement';
import {useDevice} from '@providers/RuntimeProvider';
import {errorText} from '@utils/errors';
import useCameraAccess from './useCameraAccess';

/** Takes the reference photo. `problem` is what was wrong with the last one. */
export default function PhotoStep({
  title,
  replacing,
  problem,
  onProblem,
  onPhoto,
  onClose,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const {photos} = useDevice();
  const {allowed, isRestricted, askAgain} = useCameraAccess();
  const camera = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const hint = problem && errorText(problem);
  useAnnouncement(hint);

  const shoot = useAction(async () => {
    const photo = await camera.current.capture().catch(onProblem);
    if (photo) await (navigation.isFocused() ? onPhoto : photos.remove)(photo);
  });

  if (allowed === false) {
    return (
      <CameraDenied
        title={title}
        isRestricted={isRestricted}
        text={t('clock.enrol.cameraDenied')}
        instead={{label: t('common.tryAgain'), onPress: askAgain}}
      />
    );
  }
  return (
    <CameraScreen
      title={title}
      closeLabel={replacing ? t('common.cancel') : t('clock.enrol.notNow')}
      onClose={onClose}
      footer={
        <Button
          icon="camera-outline"
          label={t('clock.enrol.take')}
          busy={shoot.busy}
          disabled={!isReady}
          onPress={shoot.run}
        />
      }>
      {hint ? (
        <Text
          variant="note"
          color="onTone"
          role="alert"
          center
          style={styles.hint}>
          {hint}
        </Text>
      ) : (
        <Text color="onTone" center>
          {t('clock.enrol.why')}
        </Text>
      )}
      <Viewfinder
        ref={camera}
        on={Boolean(allowed)}
        onReadyChange={setIsReady}
        onError={onProblem}
      />
      {hint ? null : (
        <Text variant="note" color="onTone" center>
          {t('clock.enrol.how')}
        </Text>
      )}
    </CameraScreen>
  );
}

const useStyles = makeStyles(({tones, space, radius}) => ({
  hint: {
    alignSelf: 'stretch',
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: tones.yellow,
  },
}));

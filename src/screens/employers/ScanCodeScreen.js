import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import CameraDenied from '@components/camera/CameraDenied';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Notice from '@components/feedback/Notice';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import {useDevice, useEmployers} from '@providers/RuntimeProvider';
import {selectForeground} from '@redux/selectors';
import useCameraAccess from '@screens/employee/enrolment/useCameraAccess';
import {isInvitation, readAddress} from '@utils/serverAddress';

// Leaves the screen time to answer a tap between two photos.
const PAUSE_MS = 250;

/** The back camera, which tells `onText` of every QR code that it sees. No photo is kept. */
function Scanner({onText, onError}) {
  const {Camera, photos, readQrCode} = useDevice();
  const camera = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const tell = useEffectEvent(onText);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    if (!isReady) return;
    let isOver = false;
    let timer = null;
    async function look() {
      const photo = await camera.current.capture();
      const text = await readQrCode(photo).finally(() => photos.remove(photo));
      if (isOver) return;
      timer = setTimeout(next, PAUSE_MS);
      if (text) tell(text);
    }
    const next = () => look().catch(error => isOver || fail(error));
    next();
    return () => {
      isOver = true;
      clearTimeout(timer);
    };
  }, [isReady, photos, readQrCode]);

  return (
    <Camera
      ref={camera}
      facing="back"
      style={StyleSheet.absoluteFill}
      onReady={() => setIsReady(true)}
      onError={onError}
    />
  );
}

export default function ScanCodeScreen({navigation}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {offer} = useEmployers();
  const {allowed} = useCameraAccess();
  const focused = useIsFocused();
  const foreground = useSelector(selectForeground);
  const [isOtherCode, setIsOtherCode] = useState(false);
  const [error, setError] = useState(null);

  function take(text) {
    const url = isInvitation(text) && readAddress(text).url;
    setIsOtherCode(!url);
    if (url) {
      navigation.goBack();
      offer(url);
    }
  }

  const title = t('employers.scan.title');
  const byTyping = {
    label: t('employers.scan.type'),
    onPress: navigation.goBack,
  };
  if (allowed === false) {
    return (
      <CameraDenied
        narrow
        title={title}
        text={t('employers.scan.denied')}
        instead={byTyping}
      />
    );
  }

  return (
    <Screen
      plain
      narrow
      title={title}
      offlineText={null}
      footer={<Button kind="secondary" {...byTyping} />}>
      <View aria-hidden style={styles.lens}>
        {allowed && focused && foreground && !error ? (
          <Scanner onText={take} onError={setError} />
        ) : null}
      </View>
      <Text color="secondary" center>
        {t('employers.scan.how')}
      </Text>
      {isOtherCode ? (
        <Notice role="alert" tone="yellow" text={t('employers.scan.other')} />
      ) : null}
      <ErrorNotice error={error} onRetry={() => setError(null)} />
    </Screen>
  );
}

const useStyles = makeStyles(({washes, radius}) => ({
  lens: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: washes.slate,
  },
}));

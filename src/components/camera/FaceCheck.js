import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Text from '@components/text/Text';
import useAnnouncement from '@hooks/useAnnouncement';
import useScreenReader from '@hooks/useScreenReader';
import useTheme from '@hooks/useTheme';
import {useDevice} from '@providers/RuntimeProvider';
import {PACES, takeStills} from './takeStills';
import TurningHead from './TurningHead';
import Viewfinder from './Viewfinder';

/**
 * Takes a face check's stills by itself once the camera is ready, asking for a head turn if
 * `withTurn`, and gives them to `onStills`. Leaving before then keeps nothing.
 */
export default function FaceCheck({withTurn, retake, room, onStills, onError}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {photos} = useDevice();
  const camera = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [prompt, setPrompt] = useState('look');
  const isDone = prompt === 'checking';
  useAnnouncement(t(`clock.selfie.${prompt}`));

  const paceName = useScreenReader() ? 'spoken' : retake ? 'retake' : 'usual';
  const pace = {...PACES[paceName], ...(!withTurn && {turnMs: []})};
  // The ring shows how long to hold the last pose.
  const isTiming = withTurn ? prompt === 'turn' : isReady;

  const take = useEffectEvent(isWanted => {
    const capture = () => camera.current.capture();
    const onTurn = () => setPrompt('turn');
    takeStills({capture, photos, isWanted, onTurn}, pace).then(
      stills => {
        if (!stills) return;
        setPrompt('checking');
        onStills(stills);
      },
      error => isWanted() && onError(error),
    );
  });

  useEffect(() => {
    if (!isReady || isDone) return;
    let wanted = true;
    take(() => wanted);
    return () => {
      wanted = false;
    };
  }, [isReady, isDone]);

  function onReadyChange(ready) {
    setIsReady(ready);
    if (!ready) setPrompt(shown => (shown === 'turn' ? 'look' : shown));
  }

  return (
    <>
      <Viewfinder
        ref={camera}
        room={room}
        sweepMs={isTiming || isDone ? (pace.turnMs.at(-1) ?? pace.lookMs) : 0}
        onReadyChange={onReadyChange}
        onError={error => isDone || onError(error)}
      />
      <View aria-hidden style={styles.picture}>
        {isDone ? (
          <ActivityIndicator size="large" color={colors.brand} />
        ) : (
          <TurningHead turned={prompt === 'turn'} />
        )}
      </View>
      <Text variant="title" color="onTone" role="status" center>
        {t(`clock.selfie.${prompt}`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  picture: {height: 72, justifyContent: 'center'},
});

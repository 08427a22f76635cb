import {useEffect} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import ToastHost from '@components/feedback/ToastHost';
import useTheme from '@hooks/useTheme';
import {ProvideRuntime, useDevice} from '@providers/RuntimeProvider';
import {selectKioskEnding} from '@redux/kioskSelectors';
import EndedScreen from '@screens/kiosk/EndedScreen';
import DoorScreen from '@screens/kiosk/list/DoorScreen';
import Turn from '@screens/kiosk/turn/Turn';
import useTurn from '@screens/kiosk/useTurn';
import KioskStack from './KioskStack';
import VisitNavigator from './VisitNavigator';

function Door() {
  const {turn, key, begin, go, leave, activity} = useTurn();

  return (
    <View style={styles.fill} {...activity}>
      {turn?.step === 'visit' ? (
        <ProvideRuntime runtime={turn.runtime}>
          <VisitNavigator {...turn} onLeave={leave} />
        </ProvideRuntime>
      ) : (
        <KioskStack>
          {turn ? (
            <Turn key={key} turn={turn} go={go} leave={leave} />
          ) : (
            <DoorScreen key={key} onBegin={begin} />
          )}
        </KioskStack>
      )}
    </View>
  );
}

/** All that a paired tablet shows: the list, one person's turn or visit, or the kiosk's end. */
export default function KioskNavigator() {
  const {dark} = useTheme();
  const device = useDevice();
  const ending = useSelector(selectKioskEnding);
  const isCleared = useSelector(state => state.kiosk.isCleared);

  // An ended kiosk sends what it holds only while it is awake.
  useEffect(
    () => (isCleared ? undefined : device.keepAwake()),
    [device, isCleared],
  );

  return (
    <>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {ending ? <EndedScreen /> : <Door />}
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});

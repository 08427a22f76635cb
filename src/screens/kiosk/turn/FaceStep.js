import {CLOCK_IN} from '@punchwell/rules/punches';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import CameraScreen from '@components/camera/CameraScreen';
import FaceCheck from '@components/camera/FaceCheck';
import Icon from '@components/icons/Icon';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import {useDevice} from '@providers/RuntimeProvider';
import {PUNCH_LOOKS} from '@screens/employee/home/punchLooks';
import {allowCamera} from '@services/punches/enrolment';
import {missed, stepAfter} from './steps';
import usePunchName from './usePunchName';

// The height of all else on this screen, down to Use my PIN.
const AROUND_CAMERA = 360;

/** Takes the selfie by itself, and makes the punch with it. */
export default function FaceStep({door, person, punch, retake, go, leave}) {
  const {t} = useTranslation();
  const device = useDevice();
  const {height} = useWindowDimensions();
  const [isAllowed, setIsAllowed] = useState(false);
  const [isSent, setIsSent] = useState(false);
  const fail = refusal => go(missed(punch, refusal));

  const onDenied = useEffectEvent(fail);
  useEffect(() => {
    allowCamera(device).then(
      () => setIsAllowed(true),
      refusal => onDenied(refusal),
    );
  }, [device]);

  async function send(stills) {
    setIsSent(true);
    go(await stepAfter(door, person.id, punch, {stills}));
  }

  return (
    // Once the punch has left it can't be cancelled, and its result mustn't be missed.
    <CameraScreen
      title={t('clock.selfie.title')}
      onClose={isSent ? null : leave}>
      <Text variant="figure" color="onTone" center>
        {person.name}
      </Text>
      <Row style={styles.punch}>
        <Icon name={PUNCH_LOOKS[punch.kind].icon} size={20} color="onTone" />
        <Text variant="section" color="onTone" style={styles.name}>
          {usePunchName(punch)}
        </Text>
      </Row>
      {isAllowed ? (
        <FaceCheck
          withTurn={person.headTurn}
          retake={retake}
          room={height - AROUND_CAMERA}
          onStills={send}
          onError={fail}
        />
      ) : null}
      {/* A clock-in by PIN goes to a manager's review, so there it is offered only after a miss. */}
      {person.pin === 'own' && punch.kind !== CLOCK_IN ? (
        <Touchable
          disabled={isSent}
          onPress={() => go({step: 'pin', punch})}
          style={styles.link}>
          <Text variant="strong" color="brand">
            {t('kiosk.turn.usePin')}
          </Text>
        </Touchable>
      ) : null}
    </CameraScreen>
  );
}

const styles = StyleSheet.create({
  punch: {marginTop: -8},
  name: {flexShrink: 1},
  link: {justifyContent: 'center', minHeight: 48, paddingHorizontal: 24},
});

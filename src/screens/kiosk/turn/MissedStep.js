import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '@components/buttons/Button';
import TurnLesson from '@components/camera/TurnLesson';
import Notice from '@components/feedback/Notice';
import {RETAKE, lookOf} from '@screens/employee/clockIn/refusalLooks';
import {errorText} from '@utils/errors';
import AskButton from './AskButton';
import {pinStep} from './steps';
import TurnScreen from './TurnScreen';

// Those that a phone's words don't fit, and the door's own.
const OWN_WORDS = [
  'face_no_match',
  'face_locked',
  'camera_denied',
  'no_pin',
  'needs_signal',
];
// No proof and no request would be taken either.
const HOPELESS = [
  'not_at_kiosk',
  'punch_not_saved',
  'too_many_breaks',
  'nothing_to_switch',
];

function useWords(refusal) {
  const {t} = useTranslation();
  const {code} = refusal;
  const {name} = lookOf(refusal);
  if (OWN_WORDS.includes(code)) {
    return {
      title: t(`kiosk.missed.${code}.title`),
      text: t(`kiosk.missed.${code}.text`),
    };
  }
  return {
    title:
      name === 'other' ? t('kiosk.missed.title') : t(`clock.refused.${name}`),
    text: code === 'no_turn' ? t('face.lesson.again') : errorText(refusal),
  };
}

/** Why a punch wasn't made, and the ways on from there: the camera again, their PIN, their manager. */
export default function MissedStep({door, person, punch, refusal, go, leave}) {
  const {t} = useTranslation();
  const words = useWords(refusal);
  const {icon, tone, remedy} = lookOf(refusal);
  const mayGoOn = punch && !HOPELESS.includes(refusal.code);
  const mayRetake = mayGoOn && remedy === RETAKE;
  const byPin = pinStep(door, person, punch);
  const mayUsePin =
    mayGoOn && byPin.step === 'pin' && !refusal.code?.startsWith('pin_');
  const kindAfter = hasBetter => (hasBetter ? 'secondary' : 'primary');

  return (
    <TurnScreen
      person={person}
      onCancel={leave}
      message={
        <Notice
          large
          role="alert"
          icon={icon}
          tone={tone}
          {...words}
          style={styles.wide}
        />
      }>
      {refusal.code === 'no_turn' ? <TurnLesson /> : null}
      <View style={styles.buttons}>
        {mayRetake ? (
          <Button
            label={t('common.tryAgain')}
            onPress={() => go({step: 'face', punch, retake: true})}
          />
        ) : null}
        {mayUsePin ? (
          <Button
            kind={kindAfter(mayRetake)}
            label={t('kiosk.turn.usePin')}
            onPress={() => go({...byPin, refusal})}
          />
        ) : null}
        {mayGoOn && !mayUsePin ? (
          <AskButton
            kind={kindAfter(mayRetake)}
            {...{door, person, punch, refusal, go}}
          />
        ) : null}
        {mayGoOn ? null : <Button label={t('common.done')} onPress={leave} />}
      </View>
    </TurnScreen>
  );
}

const styles = StyleSheet.create({
  wide: {alignSelf: 'stretch'},
  buttons: {alignSelf: 'stretch', gap: 12},
});

import {LANGUAGES} from '@punchwell/rules/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '@components/buttons/Button';
import PinPad from './PinPad';
import Prompt from './Prompt';
import {stepAfterSetUp, visitStep} from './steps';
import TurnScreen from './TurnScreen';
import useNewPin from './useNewPin';

/** First use, after the one-time PIN: their language, then a PIN of their own, then their face. */
export default function SetUpStep({door, person, punch, go, leave}) {
  const {t} = useTranslation();
  const {language, visits} = door.services;
  const [hasLanguage, setHasLanguage] = useState(false);

  const {prompt, pad} = useNewPin(async pin => {
    const user = await visits.choosePin(pin);
    if (!user.active)
      return go(await visitStep(door, {user, allows: 'privacy'}));
    if (user.faceCheck && !user.enrolledAt) {
      return go({step: 'enrol', user, runtime: await visits.enter()});
    }
    return go(
      await (punch
        ? stepAfterSetUp(door)
        : visitStep(door, {user, allows: 'everything'})),
    );
  });

  function choose(chosen) {
    language.speak(chosen);
    setHasLanguage(true);
  }

  return hasLanguage ? (
    <TurnScreen
      person={person}
      onCancel={leave}
      message={<Prompt {...prompt} />}>
      <PinPad {...pad} />
    </TurnScreen>
  ) : (
    <TurnScreen
      person={person}
      onCancel={leave}
      message={
        <Prompt
          title={t('kiosk.setUp.welcome')}
          text={LANGUAGES.map(lng => t('kiosk.setUp.language', {lng})).join(
            '\n',
          )}
        />
      }>
      {LANGUAGES.map(lng => (
        <Button
          key={lng}
          kind="secondary"
          label={t('common.languageName', {lng})}
          onPress={() => choose(lng)}
          style={styles.choice}
        />
      ))}
    </TurnScreen>
  );
}

const styles = StyleSheet.create({
  choice: {alignSelf: 'stretch', minHeight: 72},
});

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import TurningHead from './TurningHead';

/** The two prompts of a clock-in, side by side. */
export default function TurnLesson() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.lesson}>
      {['look', 'turn'].map(step => (
        <View key={step} style={styles.step}>
          <View style={styles.picture}>
            <TurningHead turned={step === 'turn'} scale={0.8} />
          </View>
          <Text variant="note" color="secondary" center>
            {t(`face.lesson.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  lesson: {alignSelf: 'stretch', flexDirection: 'row', gap: space.md},
  step: {flex: 1, gap: space.sm},
  // White in both themes, like the camera's screen.
  picture: {
    alignItems: 'center',
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.divider,
    backgroundColor: colors.white,
  },
}));

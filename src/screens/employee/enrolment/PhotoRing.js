import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import PopIn from '@components/feedback/PopIn';
import IconDisc from '@components/icons/IconDisc';
import makeStyles from '@hooks/makeStyles';

const SIZE = 92;
const GROWTH = 1.8;

/**
 * The photo just taken, which gains a green ring and a tick once `verified`. By then its file is
 * gone, so it grows `large` by a transform: a new size would make the phone read it again.
 */
export default function PhotoRing({photo, verified, large}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const growing = useAnimatedStyle(() => ({
    transform: [{scale: withTiming(large ? GROWTH : 1)}],
  }));
  return (
    <Animated.View
      style={[
        styles.ring,
        verified && styles.verified,
        large && styles.large,
        growing,
      ]}>
      <Image
        source={photo}
        accessible
        aria-label={t('clock.enrol.photo')}
        style={styles.photo}
      />
      {verified ? (
        <PopIn style={styles.tick}>
          <IconDisc icon="check-bold" tone="green" size={24} />
        </PopIn>
      ) : null}
    </Animated.View>
  );
}

const useStyles = makeStyles(({colors, tones, radius}) => ({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    padding: 3,
    borderWidth: 3,
    borderRadius: radius.round,
    borderColor: colors.divider,
  },
  verified: {marginBottom: 15, borderColor: tones.green},
  large: {marginTop: 42, marginBottom: 72},
  photo: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    backgroundColor: colors.inset,
    // As the person just saw themselves in the viewfinder.
    transform: [{scaleX: -1}],
  },
  tick: {
    position: 'absolute',
    bottom: -15,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.plain,
  },
}));

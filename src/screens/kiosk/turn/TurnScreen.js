import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import Avatar from '@components/badges/Avatar';
import Button from '@components/buttons/Button';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useIsShort from './useIsShort';

const LEAST_WIDTH_FOR_TWO = 700;
const LEAST_HEIGHT_FOR_AVATAR = 900;

/**
 * The frame of a step: whose turn it is, a `message`, and the controls as its children. They
 * stand side by side on a tablet that lies on its side.
 */
export default function TurnScreen({person, message, children, onCancel}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const isSideways = width > height && width >= LEAST_WIDTH_FOR_TWO;
  const close = useIsShort() && !isSideways && styles.close;
  const half = [styles.part, isSideways && styles.half, close];

  return (
    <Screen plain offlineText={null}>
      <Button
        kind="link"
        icon="chevron-left"
        label={t('kiosk.turn.cancel')}
        onPress={onCancel}
        style={styles.cancel}
      />
      <View style={[styles.parts, isSideways && styles.sideways, close]}>
        <View style={half}>
          {person && (isSideways || height >= LEAST_HEIGHT_FOR_AVATAR) ? (
            <Avatar user={person} size={88} />
          ) : null}
          {person ? (
            <Text variant="figure" role="heading" center>
              {person.name}
            </Text>
          ) : null}
          {message}
        </View>
        <View style={half}>{children}</View>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({space}) => ({
  cancel: {alignSelf: 'flex-start', marginLeft: -space.sm},
  parts: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingBottom: space.touch,
  },
  sideways: {flexDirection: 'row'},
  part: {alignItems: 'center', gap: space.md, width: '100%', maxWidth: 440},
  close: {gap: space.xs, paddingBottom: 0},
  half: {flex: 1, width: 'auto'},
}));

import {PIN_LENGTH} from '@punchwell/rules/kiosks';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  Platform,
  View,
  useWindowDimensions,
} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import Icon from '@components/icons/Icon';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useTheme from '@hooks/useTheme';
import useIsShort from './useIsShort';

const ERASE = 'Backspace';
const ROWS = [[...'123'], [...'456'], [...'789'], [null, '0', ERASE]];
const PLACES = [...Array(PIN_LENGTH).keys()];

/** The largest keys that leave the last row in view. */
function keySide(width, height) {
  if (height >= (width > height ? 700 : 900)) return 84;
  return height >= 640 ? 60 : 50;
}

/**
 * Takes a PIN, hands it to `onPin` at its last digit, and forgets it. The keys are the app's own,
 * so that no keyboard learns it and no browser offers to save it.
 */
export default function PinPad({onPin, busy}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const typed = useRef('');
  const pad = useRef(null);
  const [count, setCount] = useState(0);
  const side = keySide(width, height);
  const isShort = useIsShort();
  const size = {width: side, height: side};

  // For a kiosk that has a keyboard.
  useEffect(() => {
    if (Platform.OS === 'web') pad.current.focus({preventScroll: true});
  }, []);

  function press(key) {
    if (busy || !(key === ERASE || /^\d$/.test(key))) return;
    const pin =
      key === ERASE ? typed.current.slice(0, -1) : typed.current + key;
    const isWhole = pin.length === PIN_LENGTH;
    typed.current = isWhole ? '' : pin;
    setCount(typed.current.length);
    if (isWhole) onPin(pin);
  }

  const renderKey = key =>
    key ? (
      <Touchable
        key={key}
        aria-label={key === ERASE ? t('kiosk.pin.erase') : key}
        disabled={busy}
        onPress={() => press(key)}
        style={[styles.key, size, key !== ERASE && styles.digit]}>
        {key === ERASE ? (
          <Icon name="backspace-outline" size={28} />
        ) : (
          <Text variant="figure">{key}</Text>
        )}
      </Touchable>
    ) : (
      <View key="gap" style={size} />
    );

  return (
    <View
      ref={pad}
      tabIndex={Platform.OS === 'web' ? -1 : undefined}
      onKeyDown={event => press(event.key)}
      style={[styles.pad, isShort && styles.close]}>
      <Row
        accessible
        role="img"
        aria-live="polite"
        aria-label={t('kiosk.pin.typed', {typed: count, all: PIN_LENGTH})}
        gap="lg"
        style={styles.dots}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.brandText} />
        ) : (
          PLACES.map(place => (
            <View
              key={place}
              style={[styles.dot, place < count && styles.filled]}
            />
          ))
        )}
      </Row>
      {ROWS.map(keys => (
        <Row key={keys[1]} gap="lg">
          {keys.map(renderKey)}
        </Row>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  pad: {alignItems: 'center', gap: space.md, outlineWidth: 0},
  close: {gap: space.xs},
  dots: {height: space.xl, marginBottom: space.sm},
  dot: {
    width: 18,
    height: 18,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.border,
  },
  filled: {borderColor: colors.brandText, backgroundColor: colors.brandText},
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  digit: {backgroundColor: colors.inset},
}));

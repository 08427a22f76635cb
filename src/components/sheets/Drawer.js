import {useEffect, useRef, useState} from 'react';
import {Animated, Easing, Keyboard, View} from 'react-native';
import BottomSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {WIDTHS} from '@constants/layout';
import makeStyles from '@hooks/makeStyles';
import {focusInto} from '@utils/focus';

const HANDLE_HEIGHT = 25;
const GAP_ABOVE = 24;
const RISE = 240;

function useRise() {
  const [top] = useState(() => new Animated.Value(RISE));
  useEffect(() => {
    const rise = Animated.timing(top, {
      toValue: 0,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    rise.start();
    return () => rise.stop();
  }, [top]);
  return top;
}

/** What a sheet is on a phone: it rises from the bottom edge, and is dragged back down. */
export default function Drawer({label, locked, tall, onClose, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef(null);
  const content = useRef(null);
  const top = useRise();

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current.open();
  }, []);

  // The library animates to a fixed height. Ours follows its content, so it is moved instead.
  return (
    <BottomSheet
      ref={sheet}
      openDuration={0}
      closeDuration={0}
      onClose={onClose}
      draggable={!locked}
      closeOnPressMask={!locked}
      closeOnPressBack={!locked}
      customModalProps={{
        'aria-label': label,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        // A browser would otherwise focus the backdrop, and draw a ring round it.
        onShow: () => focusInto(content.current),
      }}
      customAvoidingViewProps={{
        behavior: 'padding',
        keyboardVerticalOffset: -insets.bottom,
      }}
      customStyles={{
        wrapper: [styles.scrim, {paddingTop: insets.top + GAP_ABOVE}],
        container: [
          styles.sheet,
          tall && styles.tall,
          locked && styles.noHandle,
          {top, paddingBottom: insets.bottom},
        ],
        draggableIcon: styles.handle,
      }}>
      <View
        ref={content}
        tabIndex={-1}
        style={[styles.content, tall && styles.fill]}>
        {children}
      </View>
    </BottomSheet>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  scrim: {backgroundColor: colors.scrim},
  sheet: {
    alignSelf: 'center',
    maxWidth: WIDTHS.readable,
    height: 'auto',
    flexShrink: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  tall: {height: '100%'},
  content: {flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid'},
  fill: {flexGrow: 1},
  noHandle: {paddingTop: HANDLE_HEIGHT},
  handle: {backgroundColor: colors.divider},
}));

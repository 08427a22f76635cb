import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Easing, Keyboard, View} from 'react-native';
import BottomSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import IconButton from '@components/buttons/IconButton';
import Divider from '@components/layout/Divider';
import Scroller from '@components/layout/Scroller';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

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

/** Content that scrolls ends in a rule, which shows that there is more. */
function Body({children}) {
  const styles = useStyles();
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <>
      <Scroller
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
        onContentSizeChange={(width, next) => setContentHeight(next)}
        contentContainerStyle={styles.body}>
        {children}
      </Scroller>
      <View style={contentHeight < height + 1 && styles.unseen}>
        <Divider />
      </View>
    </>
  );
}

function OpenSheet({
  onClose,
  title,
  label = title,
  footer,
  locked,
  scroll = true,
  tall,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef(null);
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
      {title ? (
        <View style={styles.header}>
          <Text
            variant="title"
            role="heading"
            aria-level={2}
            style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            color="secondary"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
      ) : null}
      {scroll ? <Body>{children}</Body> : children}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </BottomSheet>
  );
}

/** The one bottom sheet. While it is `locked`, a stray tap, drag or back press won't close it. */
export default function Sheet({visible, ...props}) {
  return visible ? <OpenSheet {...props} /> : null;
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  scrim: {backgroundColor: colors.scrim},
  sheet: {
    height: 'auto',
    flexShrink: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  tall: {height: '100%'},
  noHandle: {paddingTop: HANDLE_HEIGHT},
  handle: {backgroundColor: colors.divider},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -space.sm,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  title: {flex: 1},
  body: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  unseen: {opacity: 0},
  footer: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
}));

import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import OfflineStrip from '@components/feedback/OfflineStrip';
import makeStyles from '@hooks/makeStyles';
import {toast} from '@utils/toast';
import Header from './Header';
import ScreenBody from './ScreenBody';

/** The frame of every screen: header, offline strip, body and pinned footer. */
export default function Screen({
  title,
  subtitle,
  onBack,
  actions,
  top,
  footer,
  plain,
  offlineText,
  ...body
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = aboveTabs ? 0 : insets.bottom;
  const sides = {paddingLeft: insets.left, paddingRight: insets.right};
  const surface = plain ? styles.plain : styles.card;

  return (
    // Android draws edge to edge, so there too the keyboard covers the window and needs the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      onStartShouldSetResponderCapture={toast.makeWay}
      style={[styles.screen, plain && styles.plain, sides]}>
      <View style={[surface, {paddingTop: insets.top}]}>
        {title === undefined ? null : (
          <Header
            title={title}
            subtitle={subtitle}
            onBack={onBack}
            actions={actions}
          />
        )}
        {top ? <View style={styles.top}>{top}</View> : null}
      </View>
      {offlineText === null ? null : <OfflineStrip text={offlineText} />}
      <ScreenBody {...body} />
      <View style={[footer ? surface : null, {paddingBottom}]}>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  screen: {flex: 1, backgroundColor: colors.page},
  plain: {backgroundColor: colors.plain},
  card: {backgroundColor: colors.card},
  top: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));

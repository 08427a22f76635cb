import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useLayoutEffect, useRef} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AboveToasts from '@components/feedback/AboveToasts';
import OfflineStrip from '@components/feedback/OfflineStrip';
import {WIDTHS} from '@constants/layout';
import makeStyles from '@hooks/makeStyles';
import usePane from '@hooks/usePane';
import useWide from '@hooks/useWide';
import {takeOverFocus} from '@utils/focus';
import {toast} from '@utils/toast';
import Aside from './Aside';
import Header from './Header';
import ScreenBody from './ScreenBody';
import {ToolbarContext} from './Toolbar';

/**
 * The frame of every screen: header, offline strip, body and pinned footer. They keep to a readable
 * width. On a wide window a `broad` screen fills its pane instead: `top` becomes
 * a toolbar, a `table` shows the rows of the `list`, and an `aside` stands to their right.
 */
export default function Screen({
  title,
  subtitle,
  onBack,
  actions,
  top,
  footer,
  plain,
  offlineText,
  strip = offlineText === null ? null : <OfflineStrip text={offlineText} />,
  table,
  aside,
  asideShare,
  broad = Boolean(table || aside),
  ...body
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const {alone} = usePane();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = inTabs && !wide ? 0 : insets.bottom;
  const sides = {paddingLeft: insets.left, paddingRight: insets.right};
  const surface = plain ? styles.plain : styles.card;
  const fills = wide && broad;
  const column = !fills && [styles.column, alone && styles.narrow];
  const head = useRef(null);
  useLayoutEffect(() => takeOverFocus(head.current), []);

  return (
    // Android draws edge to edge, so there too the keyboard covers the window and needs the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      onStartShouldSetResponderCapture={toast.makeWay}
      style={[styles.screen, plain && styles.plain, sides]}>
      <AboveToasts>
        <View
          style={[
            surface,
            (wide || !plain) && title !== undefined && styles.ruled,
            {paddingTop: insets.top},
          ]}>
          <View ref={head} style={column}>
            {title === undefined ? null : (
              <Header
                title={title}
                subtitle={subtitle}
                onBack={onBack}
                actions={actions}
              />
            )}
            {top ? (
              <View style={[styles.top, fills && styles.toolbar]}>
                <ToolbarContext value={fills}>{top}</ToolbarContext>
              </View>
            ) : null}
          </View>
        </View>
        {strip}
      </AboveToasts>
      <View style={styles.middle}>
        <ScreenBody {...body} table={table} column={column} />
        {wide && aside ? <Aside share={asideShare}>{aside}</Aside> : null}
      </View>
      <View
        style={[footer ? [surface, styles.footing] : null, {paddingBottom}]}>
        {footer ? (
          <View style={[styles.footer, column, fills && styles.corner]}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  screen: {flex: 1, backgroundColor: colors.page},
  plain: {backgroundColor: colors.plain},
  card: {backgroundColor: colors.card},
  column: {alignSelf: 'center', width: '100%', maxWidth: WIDTHS.readable},
  narrow: {maxWidth: WIDTHS.narrow},
  ruled: {borderBottomWidth: 1, borderBottomColor: colors.divider},
  top: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
  },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  middle: {flex: 1, flexDirection: 'row'},
  footing: {borderTopWidth: 1, borderTopColor: colors.divider},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  corner: {alignSelf: 'flex-end', width: WIDTHS.aside + space.gutter},
}));

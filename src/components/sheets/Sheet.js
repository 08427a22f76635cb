import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View, VirtualizedList} from 'react-native';
import IconButton from '@components/buttons/IconButton';
import Divider from '@components/layout/Divider';
import Scroller from '@components/layout/Scroller';
import {ToolbarContext} from '@components/layout/Toolbar';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useHoldPage from '@hooks/useHoldPage';
import useWide, {useHeldLayout} from '@hooks/useWide';
import {usePage} from '@providers/RuntimeProvider';
import Dialog from './Dialog';
import Drawer from './Drawer';

// A list within another leaves its scrolling and padding to that one. A phone's Modal hides the
// outer list from what it holds, and a browser's doesn't.
const OuterList = VirtualizedList.contextType;

/** Content that scrolls ends in a rule, which shows that there is more. */
function Body({list, children}) {
  const styles = useStyles();
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const overflows = contentHeight >= height + 1;
  const scrolling = {
    tabIndex: overflows ? 0 : undefined,
    keyboardShouldPersistTaps: 'handled',
    alwaysBounceVertical: false,
    onLayout: ({nativeEvent}) => setHeight(nativeEvent.layout.height),
    onContentSizeChange: (width, next) => setContentHeight(next),
  };
  return (
    <>
      {list ? (
        <FlatList
          {...scrolling}
          windowSize={5}
          contentContainerStyle={styles.body}
          ListHeaderComponent={<View style={styles.spaced}>{children}</View>}
          ListHeaderComponentStyle={styles.aboveRows}
          {...list}
        />
      ) : (
        <Scroller
          {...scrolling}
          contentContainerStyle={[styles.body, styles.spaced]}>
          {children}
        </Scroller>
      )}
      <View style={!overflows && styles.unseen}>
        <Divider />
      </View>
    </>
  );
}

/** A browser has ways out that go round a sheet: Back, a reload and another tab. */
function useLockPage(locked) {
  const page = usePage();
  const navigation = useContext(NavigationContext);
  useHoldPage(locked);
  useEffect(() => {
    if (!locked || !page) return;
    return navigation?.addListener('beforeRemove', event => {
      if (page.isGoingBack()) event.preventDefault();
    });
  }, [locked, navigation, page]);
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  label = title,
  footer,
  locked,
  scroll = true,
  tall,
  list,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const Frame = useWide() ? Dialog : Drawer;
  useHeldLayout();
  useLockPage(locked);

  return (
    <Frame label={label} locked={locked} tall={tall} onClose={onClose}>
      <ToolbarContext value={false}>
        {title ? (
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text variant="title" role="heading" aria-level={2}>
                {title}
              </Text>
              {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
            </View>
            <IconButton
              icon="close"
              color="secondary"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
        ) : null}
        {scroll ? <Body list={list}>{children}</Body> : children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </ToolbarContext>
    </Frame>
  );
}

/**
 * The one sheet, which is a dialog on a wide window. While it is `locked`, no stray tap, drag or key
 * closes it. `list` has the props of a FlatList, whose rows follow the children.
 */
export default function Sheet({visible, ...props}) {
  return visible ? (
    <OuterList value={null}>
      <OpenSheet {...props} />
    </OuterList>
  ) : null;
}

const useStyles = makeStyles(({space}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -space.sm,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  titles: {flex: 1, paddingVertical: space.sm},
  spaced: {gap: space.md},
  aboveRows: {marginBottom: space.md},
  body: {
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

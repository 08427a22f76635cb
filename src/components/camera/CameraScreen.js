import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Touchable from '@components/buttons/Touchable';
import Text from '@components/text/Text';
import {WIDTHS} from '@constants/layout';
import {PINNED_GROWTH} from '@constants/type';
import makeStyles from '@hooks/makeStyles';

/** A screen that is white in both themes, because it is what lights the face. */
export default function CameraScreen({
  title,
  closeLabel,
  onClose,
  footer,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: top, paddingBottom: bottom}]}>
      <StatusBar barStyle="dark-content" />
      <View style={styles.header}>
        <Text variant="title" color="onTone" role="heading" style={styles.fill}>
          {title}
        </Text>
        {onClose ? (
          <Touchable onPress={() => onClose()} style={styles.close}>
            <Text
              variant="strong"
              color="brand"
              maxFontSizeMultiplier={PINNED_GROWTH}>
              {closeLabel ?? t('common.cancel')}
            </Text>
          </Touchable>
        ) : null}
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const COLUMN = {alignSelf: 'center', width: '100%', maxWidth: WIDTHS.readable};

const useStyles = makeStyles(({colors, space}) => ({
  screen: {flex: 1, backgroundColor: colors.white},
  header: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: space.gutter,
  },
  fill: {flex: 1},
  close: {
    justifyContent: 'center',
    minHeight: space.touch,
    paddingHorizontal: space.gutter,
  },
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  footer: {
    ...COLUMN,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
}));

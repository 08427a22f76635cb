import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import IconDisc from '@components/icons/IconDisc';
import Text from '@components/text/Text';
import {HEADER_HEIGHTS, WIDTHS} from '@constants/layout';
import {PINNED_GROWTH} from '@constants/type';
import makeStyles from '@hooks/makeStyles';
import useWide from '@hooks/useWide';
import {useToastEdge} from './AboveToasts';

const GAP = 8;

function Message({icon, tone, text1, isVisible}) {
  const styles = useStyles();
  const wide = useWide();
  const {top} = useSafeAreaInsets();
  // The library's own offset is fixed when a toast opens, and the screen may change under it.
  const marginTop = Math.max(
    useToastEdge(),
    top + HEADER_HEIGHTS[wide ? 'wide' : 'phone'],
  );
  return isVisible ? (
    <View
      role="status"
      style={[styles.toast, wide && styles.centred, {marginTop}]}>
      <IconDisc icon={icon} tone={tone} size={28} />
      <Text
        variant="note"
        color="plain"
        maxFontSizeMultiplier={PINNED_GROWTH}
        style={styles.text}>
        {text1}
      </Text>
    </View>
  ) : null;
}

const KINDS = {
  success: toast => <Message icon="check" tone="green" {...toast} />,
  info: toast => <Message icon="information-variant" tone="blue" {...toast} />,
  error: toast => <Message icon="exclamation-thick" tone="coral" {...toast} />,
};

export default function ToastHost() {
  return <Toast config={KINDS} topOffset={GAP} swipeable={false} />;
}

const useStyles = makeStyles(({colors, space, radius, shadow}) => ({
  toast: {
    ...shadow,
    // What it lies over must keep working.
    pointerEvents: 'none',
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  centred: {alignSelf: 'center', width: WIDTHS.narrow},
  text: {flex: 1},
}));

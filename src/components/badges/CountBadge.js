import {View} from 'react-native';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

const MAX_SHOWN = 99;

export default function CountBadge({count, style}) {
  const styles = useStyles();
  return count ? (
    <View style={[styles.badge, style]}>
      <Text variant="chip" color="onBrand" allowFontScaling={false}>
        {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
      </Text>
    </View>
  ) : null;
}

const useStyles = makeStyles(({colors, radius}) => ({
  badge: {
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
}));

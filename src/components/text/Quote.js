import {View} from 'react-native';
import makeStyles from '@hooks/makeStyles';
import Text from './Text';

/** Someone's own words: a note or a reason. Draws nothing without any. */
export default function Quote({text}) {
  const styles = useStyles();
  return text ? (
    <View style={styles.quote}>
      <Text variant="note">“{text}”</Text>
    </View>
  ) : null;
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  quote: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
}));

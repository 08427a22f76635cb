import {View} from 'react-native';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';

export default function DateTile({date, isToday, style}) {
  const f = useFormats();
  const styles = useStyles();
  const text = {
    color: isToday ? 'onBrand' : 'text',
    maxFontSizeMultiplier: 1.4,
  };
  return (
    <View
      accessible
      role="heading"
      aria-level={3}
      aria-label={f.longDay(date)}
      style={[styles.tile, isToday && styles.today, style]}>
      <Text variant="chip" {...text}>
        {f.weekday(date)}
      </Text>
      <Text variant="title" {...text}>
        {Number(date.slice(-2))}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors, washes, radius}) => ({
  tile: {
    alignItems: 'center',
    width: 50,
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: washes.blue,
  },
  today: {backgroundColor: colors.brand},
}));

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import CountBadge from '@components/badges/CountBadge';
import Touchable from '@components/buttons/Touchable';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

export default function Segmented({label, options, value, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            aria-label={
              option.badge
                ? t('common.withWaiting', {
                    label: option.label,
                    number: option.badge,
                  })
                : option.label
            }
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                variant="label"
                color={chosen ? 'onBrand' : 'text'}
                center
                style={styles.label}>
                {option.label}
              </Text>
              <CountBadge count={option.badge} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors, washes, space, radius}) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: washes.slate,
  },
  target: {flex: 1, minHeight: space.touch, padding: space.xs},
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
  },
  chosen: {borderRadius: radius.control - 3, backgroundColor: colors.brand},
  label: {flexShrink: 1},
}));

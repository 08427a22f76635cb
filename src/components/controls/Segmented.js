import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import CountBadge from '@components/badges/CountBadge';
import Touchable from '@components/buttons/Touchable';
import {useToolbarSize} from '@components/layout/Toolbar';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

// Three labels fit across a small phone only if they grow no more than this.
const CROWDED_GROWTH = 1.25;

export default function Segmented({label, options, value, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const size = useToolbarSize();
  const isCrowded = options.length > 2;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, size]}>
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
            style={[styles.target, isCrowded ? styles.fitted : styles.even]}>
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                variant="label"
                color={chosen ? 'onBrand' : 'text'}
                center
                maxFontSizeMultiplier={isCrowded ? CROWDED_GROWTH : 2}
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
  target: {
    minHeight: space.touch,
    padding: space.xs,
    borderRadius: radius.control,
  },
  even: {flex: 1},
  fitted: {flexGrow: 1, flexShrink: 1},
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

import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

/** A line of `{value, label}` choices that scrolls sideways. */
export default function FilterPills({options, value, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('common.filter')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.pills}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.pill, chosen && styles.chosen]}>
              <Text variant="label">{option.label}</Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({colors, washes, space, radius}) => ({
  line: {marginHorizontal: -space.gutter, marginTop: -space.sm},
  pills: {gap: space.sm, paddingHorizontal: space.gutter},
  target: {minHeight: space.touch, justifyContent: 'center'},
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  chosen: {borderColor: colors.brandText, backgroundColor: washes.blue},
}));

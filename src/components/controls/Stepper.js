import {View} from 'react-native';
import IconButton from '@components/buttons/IconButton';
import Touchable from '@components/buttons/Touchable';
import Icon from '@components/icons/Icon';
import Row from '@components/layout/Row';
import {useToolbarSize} from '@components/layout/Toolbar';
import Text from '@components/text/Text';
import {PINNED_GROWTH} from '@constants/type';
import makeStyles from '@hooks/makeStyles';

/** A range of dates between two arrows. `previous`, `next` and `jump` each have a `label` and `onPress`. */
export default function Stepper({range, caption, previous, next, jump}) {
  const styles = useStyles();
  const size = useToolbarSize();
  return (
    <View style={[styles.stepper, size]}>
      <IconButton icon="chevron-left" {...previous} />
      <Touchable
        aria-label={[range, caption, jump.label].filter(Boolean).join('. ')}
        onPress={jump.onPress}
        style={styles.middle}>
        <Text variant="strong" center maxFontSizeMultiplier={PINNED_GROWTH}>
          {range}
        </Text>
        <Row gap="xs">
          <Icon name="calendar-blank-outline" size={14} color="secondary" />
          <Text
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={PINNED_GROWTH}>
            {caption || jump.label}
          </Text>
        </Row>
      </Touchable>
      <IconButton icon="chevron-right" {...next} />
    </View>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  middle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: space.touch,
    paddingVertical: space.xs,
  },
}));

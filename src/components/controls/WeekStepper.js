import {addDays} from '@punchwell/rules/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import IconButton from '@components/buttons/IconButton';
import Touchable from '@components/buttons/Touchable';
import Icon from '@components/icons/Icon';
import Row from '@components/layout/Row';
import PickerSheet from '@components/sheets/PickerSheet';
import Text from '@components/text/Text';
import {PINNED_GROWTH} from '@constants/type';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import useToday from '@hooks/useToday';

/** Steps through weeks or jumps to a date. `onChange` gets a date in the wanted week. */
export default function WeekStepper({
  from,
  to = addDays(from, 6),
  max,
  onChange,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const today = useToday();
  const [jumping, setJumping] = useState(false);
  const range = formats.dateRange(from, to);
  const current = from <= today && today <= to;

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t('common.week.previous')}
        onPress={() => onChange(addDays(from, -1))}
      />
      <Touchable
        aria-label={[
          range,
          current && t('common.week.current'),
          t('common.week.jump'),
        ]
          .filter(Boolean)
          .join('. ')}
        onPress={() => setJumping(true)}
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
            {current ? t('common.week.current') : t('common.week.jump')}
          </Text>
        </Row>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('common.week.next')}
        disabled={to >= max}
        onPress={() => onChange(addDays(to, 1))}
      />
      <PickerSheet
        visible={jumping}
        onClose={() => setJumping(false)}
        title={t('common.week.jump')}
        mode="date"
        value={current ? today : from}
        shortcut={{label: t('common.today'), value: today}}
        onPick={date => onChange(date > max ? max : date)}
      />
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

import {workDateOf} from '@punchwell/rules/payRules';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Touchable from '@components/buttons/Touchable';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useCan from '@hooks/useCan';
import useFormatsOn from '@hooks/useFormatsOn';
import useToday from '@hooks/useToday';
import useWorkName from '@hooks/useWorkName';
import {selectOrg} from '@redux/selectors';
import {BLOCK_HEIGHT} from './gridLayout';
import GridText from './GridText';
import {shortTime} from './shortTime';

const BOTH_ENDS = ['start', 'end'];

/**
 * A shift in a grid, which opens its form for whoever may edit it. A part of an overnight one
 * shows only its own `ends`.
 */
export default function ShiftBlock({shift, person, ends = BOTH_ENDS, style}) {
  const {navigate} = useNavigation();
  const styles = useStyles();
  const date = workDateOf(useSelector(selectOrg), shift.start);
  const nameOf = useWorkName();
  const f = useFormatsOn(date);
  const isToday = useToday() === date;
  const timeAt = end => shortTime(f, f.timeOf(shift[end]));
  const canEdit = useCan('editSchedule', shift.userId);
  const Surface = canEdit ? Touchable : View;
  const use = canEdit
    ? {onPress: () => navigate(ROUTES.SHIFT_FORM, {shiftId: shift.id})}
    : {accessible: true, role: 'group'};

  return (
    <Surface
      {...use}
      aria-label={[
        f.name(person),
        f.longDay(date),
        BOTH_ENDS.map(timeAt).join(' – '),
        nameOf(shift),
      ].join(', ')}
      style={[styles.block, isToday && styles.today, style]}>
      {ends.map(end => (
        <GridText key={end} color={isToday ? 'onBrand' : 'text'}>
          {timeAt(end)}
        </GridText>
      ))}
    </Surface>
  );
}

export const CELL = {
  justifyContent: 'center',
  minHeight: BLOCK_HEIGHT,
  borderWidth: 1,
  borderRadius: 8,
};

const useStyles = makeStyles(({colors, tones, washes}) => ({
  block: {...CELL, borderColor: tones.blue, backgroundColor: washes.blue},
  today: {borderColor: colors.brand, backgroundColor: colors.brand},
}));

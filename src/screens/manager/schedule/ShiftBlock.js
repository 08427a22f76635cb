import {workDateOf} from '@punchwell/rules/payRules';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Touchable from '@components/buttons/Touchable';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useCan from '@hooks/useCan';
import useFormatsOn from '@hooks/useFormatsOn';
import {useIsOpen} from '@hooks/usePane';
import useToday from '@hooks/useToday';
import useTrouble from '@hooks/useTrouble';
import useWorkName from '@hooks/useWorkName';
import {selectOrg} from '@redux/selectors';
import {BLOCK_HEIGHT} from './gridLayout';
import GridText from './GridText';
import {shortTime} from './shortTime';
import {useTellingNames} from './useRowWork';

const BOTH_ENDS = ['start', 'end'];

/** A shift's job and site, as those `shown` and the `rest`. A row's `briefs` stand in for the names. */
function useDetails(shift, shownSiteId, briefs) {
  const nameOf = useWorkName();
  const telling = useTellingNames(shownSiteId)(shift);
  const shown = (briefs?.(shift) ?? telling).filter(Boolean);
  const names = [nameOf({jobId: shift.jobId}), nameOf({siteId: shift.siteId})];
  return {shown, rest: names.filter(name => !shown.includes(name))};
}

/**
 * A shift in a grid, which opens its form for whoever may edit it. With `ends`, it shows only those
 * times. A `roomy` one has both on one line. One that isn't at the grid's `siteId` is greyed.
 */
export default function ShiftBlock({
  shift,
  person,
  ends,
  roomy,
  siteId,
  briefs,
  style,
}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const styles = useStyles();
  const date = workDateOf(useSelector(selectOrg), shift.start);
  const f = useFormatsOn(date);
  const trouble = useTrouble()(shift);
  const details = useDetails(shift, siteId, briefs);
  const route = [ROUTES.SHIFT_FORM, {shiftId: shift.id}];
  const isOpen = useIsOpen(...route);
  const isElsewhere = Boolean(siteId) && shift.siteId !== siteId;
  const isToday = useToday() === date;
  const isFilled = isToday && !shift.draft && !trouble && !isElsewhere;
  const timeAt = end => shortTime(f, f.timeOf(shift[end]));
  const times = BOTH_ENDS.map(timeAt).join(' – ');
  const canEdit = useCan('editSchedule', shift.userId);
  const Surface = canEdit ? Touchable : View;
  const use = canEdit
    ? {onPress: () => navigate(...route)}
    : {accessible: true, role: 'group'};
  const color = isFilled ? 'onBrand' : 'text';
  const problem = trouble && t(`schedule.trouble.${trouble}`);
  const mark =
    trouble && !ends && (roomy ? problem : t(`schedule.mark.${trouble}`));
  // Voice control needs what is written to come in one run.
  const spoken = [
    f.name(person),
    f.longDay(date),
    times,
    ...details.shown,
    mark,
    ...details.rest,
    shift.draft && t('schedule.draft'),
    problem !== mark && problem,
  ];

  return (
    <Surface
      {...use}
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[
        styles.block,
        isFilled && styles.today,
        isElsewhere && styles.elsewhere,
        shift.draft && styles.draft,
        trouble && styles.trouble,
        isOpen && styles.open,
        style,
      ]}>
      {(roomy ? [times] : (ends ?? BOTH_ENDS).map(timeAt)).map((text, line) => (
        <GridText key={line} color={color}>
          {text}
        </GridText>
      ))}
      {(ends ? [] : details.shown).map((name, line) => (
        <GridText key={line} isName color={isFilled ? color : 'secondary'}>
          {name}
        </GridText>
      ))}
      {mark ? (
        <View style={styles.mark}>
          <GridText color="onTone">{mark}</GridText>
        </View>
      ) : null}
    </Surface>
  );
}

export const CELL = {
  justifyContent: 'center',
  minHeight: BLOCK_HEIGHT,
  paddingVertical: 2,
  borderWidth: 1,
  borderRadius: 8,
};

const useStyles = makeStyles(({colors, tones, washes}) => ({
  block: {...CELL, borderColor: tones.blue, backgroundColor: washes.blue},
  today: {borderColor: colors.brand, backgroundColor: colors.brand},
  elsewhere: {borderColor: washes.slate, backgroundColor: washes.slate},
  draft: {
    borderStyle: 'dashed',
    borderColor: colors.brandText,
    backgroundColor: colors.card,
  },
  trouble: {borderColor: tones.coral, backgroundColor: washes.coral},
  open: {boxShadow: `0px 0px 0px 2px ${colors.text}`},
  mark: {
    marginTop: 2,
    marginBottom: -2,
    borderBottomLeftRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: tones.coral,
  },
}));

import {msBetween} from '@punchwell/rules/calendar';
import {shiftStart} from '@punchwell/rules/switches';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import {joinFacts} from '@utils/wording';
import StatusLine from './StatusLine';

/** When a running shift began and, if it is scheduled, how far it is from its end. */
export default function ShiftProgress({entry, now, compact}) {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  const {scheduledEnd} = entry;
  const clockIn = shiftStart(entry);
  const since = t('clock.status.since', {time: f.time(clockIn)});
  if (!scheduledEnd) return <StatusLine>{since}</StatusLine>;

  const isOver = now > scheduledEnd;
  const until = t(isOver ? 'clock.status.dueOut' : 'clock.status.until', {
    time: f.time(scheduledEnd),
  });
  if (compact) return <StatusLine>{joinFacts(since, until)}</StatusLine>;

  const share = msBetween(clockIn, now) / msBetween(clockIn, scheduledEnd);
  const width = `${100 * Math.min(Math.max(share, 0), 1)}%`;
  return (
    <View style={styles.row}>
      <StatusLine>{since}</StatusLine>
      <View style={styles.track}>
        <View style={[styles.done, isOver && styles.over, {width}]} />
      </View>
      <StatusLine>{until}</StatusLine>
    </View>
  );
}

const useStyles = makeStyles(({colors, tones, space, radius}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  track: {flex: 1, borderRadius: radius.round, backgroundColor: colors.divider},
  done: {
    height: 6,
    minWidth: 6,
    borderRadius: radius.round,
    backgroundColor: colors.brandText,
  },
  over: {backgroundColor: tones.yellow},
}));

import {sameBreaks} from '@punchwell/rules/entryChecks';
import {workedMinutes} from '@punchwell/rules/workedTime';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormatsOn from '@hooks/useFormatsOn';
import usePolicy from '@hooks/usePolicy';
import {signedDuration} from '@utils/wording';

// The screen width, at normal text size, that three columns need.
const THREE_COLUMNS = 310;

/** With less room, each label takes a line of its own above its two values. */
function useIsStacked() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < THREE_COLUMNS;
}

function Line({label, recorded, proposed, changed, note, alone}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const stacked = useIsStacked() && !alone;
  const none = t('timesheets.none');
  return (
    <View
      accessible
      role="group"
      aria-label={t('timesheets.compare.spoken', {
        label,
        recorded: recorded || none,
        proposed: proposed || none,
      })}
      style={[styles.line, styles.ruled]}>
      <Text
        variant="caption"
        color="secondary"
        style={[styles.label, stacked && styles.above, alone && styles.wide]}>
        {label}
      </Text>
      {alone ? null : (
        <View style={styles.cell}>
          <Text variant="label" color="secondary">
            {recorded || '—'}
          </Text>
        </View>
      )}
      <View style={[styles.cell, changed && styles.changed]}>
        <Text
          variant="label"
          color={changed ? 'text' : 'secondary'}
          style={changed && styles.bold}>
          {proposed || (changed ? none : '—')}
        </Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </View>
    </View>
  );
}

/** An entry's times, if there is an entry, beside those that a request would give it. `brief` leaves out those that stay. */
export default function Comparison({entry, proposed, userId, workDate, brief}) {
  const {t} = useTranslation();
  const f = useFormatsOn(workDate);
  const styles = useStyles();
  const stacked = useIsStacked();
  const rules = usePolicy(userId, workDate);

  const isMoved = f.dateOf(proposed.clockIn) !== workDate;
  const time = isMoved ? f.dayTime : f.punchTime;
  const timeLine = field => ({
    label: t(`timesheets.${field}`),
    recorded: entry?.[field] && time(entry[field]),
    proposed: proposed[field] && time(proposed[field]),
    changed: proposed[field] !== (entry?.[field] ?? null),
  });
  const listed = breaks =>
    breaks.map(({start, end}) => f.timeRange(start, end)).join('\n');
  const breaks = entry?.breaks ?? [];
  const workedMin = proposed.clockOut && workedMinutes(proposed, rules);
  const gainMin = workedMin - (entry?.workedMin ?? 0);

  const lines = [
    timeLine('clockIn'),
    timeLine('clockOut'),
    breaks.length + proposed.breaks.length > 0 && {
      label: t('timesheets.breaks'),
      recorded: listed(breaks),
      proposed: listed(proposed.breaks),
      changed: !sameBreaks(breaks, proposed.breaks),
    },
  ].filter(Boolean);
  const changes = lines.filter(({changed}) => changed);
  const shown = brief && changes.length > 0 ? changes : lines;

  return (
    <View style={styles.table}>
      {entry ? (
        <View aria-hidden style={[styles.line, styles.head]}>
          {stacked ? null : <View style={styles.label} />}
          {['recorded', 'proposed'].map(side => (
            <View key={side} style={styles.cell}>
              <Text variant="caption" color="secondary">
                {t(`timesheets.compare.${side}`)}
              </Text>
            </View>
          ))}
        </View>
      ) : null}
      {shown.map(line => (
        <Line key={line.label} {...line} alone={!entry} />
      ))}
      {proposed.clockOut ? (
        <Line
          label={t('timesheets.worked')}
          recorded={entry?.clockOut && f.duration(entry.workedMin)}
          proposed={f.duration(workedMin)}
          changed={gainMin !== 0}
          alone={!entry}
          note={entry?.clockOut && gainMin !== 0 && signedDuration(f, gainMin)}
        />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({colors, washes, fonts, space, radius}) => ({
  table: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  line: {flexDirection: 'row', flexWrap: 'wrap'},
  head: {backgroundColor: colors.inset},
  // With no heading, the first line's rule hides under the table's border.
  ruled: {marginTop: -1, borderTopWidth: 1, borderTopColor: colors.divider},
  label: {width: '30%', paddingLeft: space.sm, paddingVertical: 6},
  cell: {
    flexBasis: '34%',
    flexGrow: 1,
    paddingLeft: 6,
    paddingRight: 2,
    paddingVertical: 6,
  },
  wide: {width: '38%'},
  above: {width: '100%', paddingBottom: 0},
  changed: {backgroundColor: washes.blue},
  bold: {fontFamily: fonts.semiBold},
}));

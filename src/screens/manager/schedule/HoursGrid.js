import {addDays} from '@punchwell/rules/calendar';
import {View} from 'react-native';
import {Calendar, HOUR_GUIDE_WIDTH} from 'react-native-big-calendar';
import {useSelector} from 'react-redux';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import useTheme from '@hooks/useTheme';
import {selectPlanOf} from '@redux/scheduleSelectors';
import {selectOrg} from '@redux/selectors';
import DayHeadings from './DayHeadings';
import {
  GRID_HEIGHT,
  LABEL_EVERY_HOURS,
  columnOf,
  gridDate,
  gridLayout,
} from './gridLayout';
import GridText from './GridText';
import ShiftBlock from './ShiftBlock';
import {shortTime} from './shortTime';

// The header's button adds a shift too, so screen readers are spared a hundred empty cells.
const UNSPOKEN = {accessible: false, focusable: false, 'aria-hidden': true};

const NoHeader = () => null;

function HourLabel({hour}) {
  const f = useFormats();
  const styles = useStyles();
  return hour % LABEL_EVERY_HOURS === 0 ? (
    <GridText variant="small" color="secondary" style={styles.hour}>
      {shortTime(f, `${String(hour).padStart(2, '0')}:00`)}
    </GridText>
  ) : null;
}

/** One person's week against the hours of the day. A tap on free time gives `onAdd` its date. */
export default function HoursGrid({person, week, onAdd}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const org = useSelector(selectOrg);
  const shifts = useSelector(state => selectPlanOf(state, person.id));
  const layout = gridLayout(org, week.from, shifts);
  const rowHeight = GRID_HEIGHT / (layout.maxHour + 1 - layout.minHour);

  const cellStyle = (date, row) => ({
    borderColor: colors.divider,
    borderBottomWidth: (row + 1) % LABEL_EVERY_HOURS === 0 ? 1 : 0,
  });

  function renderPart({shift, ends, box}) {
    return (
      <ShiftBlock
        shift={shift}
        person={person}
        ends={ends}
        style={[
          styles.part,
          box,
          !ends.includes('start') && styles.fromYesterday,
          !ends.includes('end') && styles.intoTomorrow,
        ]}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <DayHeadings week={week} style={styles.headings} />
      <Calendar
        // Its column of hours keeps the height that it was first given.
        key={rowHeight}
        {...layout}
        mode="week"
        date={gridDate(0)}
        height={GRID_HEIGHT}
        hourRowHeight={rowHeight}
        bodyContainerStyle={styles.body}
        renderHeader={NoHeader}
        renderEvent={renderPart}
        hourComponent={HourLabel}
        calendarCellStyle={cellStyle}
        calendarCellAccessibilityProps={UNSPOKEN}
        onPressCell={date => onAdd?.(addDays(week.from, columnOf(date)))}
        hideNowIndicator
        isEventOrderingEnabled={false}
        swipeEnabled={false}
        verticalScrollEnabled={false}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  grid: {
    marginTop: -space.lg,
    marginRight: -space.gutter,
    paddingRight: space.xs,
    // The calendar's column of hours is wider than they need, and the days want the room.
    marginLeft: -space.gutter - space.md,
    backgroundColor: colors.card,
  },
  headings: {
    marginLeft: HOUR_GUIDE_WIDTH,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  body: {height: GRID_HEIGHT},
  hour: {position: 'absolute', right: space.xs},
  part: {
    position: 'absolute',
    left: 1,
    right: 0,
    justifyContent: 'space-between',
    minHeight: 0,
    paddingVertical: 0,
  },
  fromYesterday: {
    justifyContent: 'flex-end',
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  intoTomorrow: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
}));

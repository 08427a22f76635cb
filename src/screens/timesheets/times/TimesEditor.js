import {addDays, daysBetween, msBetween} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {OVERRUN_MS} from '@punchwell/rules/overrun';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ClosedDateNotice from '@components/feedback/ClosedDateNotice';
import makeStyles from '@hooks/makeStyles';
import useFormatsOn from '@hooks/useFormatsOn';
import {selectScheduledShift} from '@redux/timesheetSelectors';
import BreakField from './BreakField';
import PayEffect from './PayEffect';
import MovedSwitchNotice from './MovedSwitchNotice';
import PunchField from './PunchField';
import {blankTime, ordinaryEndDate, typedTime} from './typedTimes';
import WorkedPreview from './WorkedPreview';

function Shortcut(props) {
  const styles = useStyles();
  return <Button kind="link" style={styles.shortcut} {...props} />;
}

/** Clock-in, clock-out and breaks, inside a form that was set up with `useTimes`. */
export default function TimesEditor({times, endOnly}) {
  const {t} = useTranslation();
  const form = useFormikContext();
  const {clockIn, clockOut, breaks} = form.values;
  const meaning = times.read(form.values);
  const {points, workDate, canBeOpen} = meaning;
  const f = useFormatsOn(workDate);
  const shift = useSelector(state =>
    selectScheduledShift(state, times.userId, workDate),
  );
  const scheduledEnd = times.scheduledEnd ?? shift?.end;

  // The times are judged together, so a change to one withdraws the complaint about any.
  function change(values) {
    form.setValues(before => ({...before, ...values}));
    Object.keys(points).forEach(name => form.setFieldError(name, undefined));
    form.setStatus(undefined);
  }

  function changeClockIn(typed) {
    const days = clockOut.recorded ? 0 : daysBetween(clockIn.date, typed.date);
    change({
      clockIn: typed,
      clockOut: {...clockOut, date: addDays(clockOut.date, days)},
    });
  }

  /** A new time brings its date with it, until a date is picked. */
  function changeClockOut(typed) {
    const isPicked = clockOut.isPicked || typed.date !== clockOut.date;
    const follows =
      times.endsWithinADay && !isPicked && typed.time !== clockOut.time;
    const date = follows ? ordinaryEndDate(clockIn, typed.time) : typed.date;
    change({clockOut: {...typed, date, ...(isPicked && {isPicked})}});
  }

  function fillFromSchedule() {
    const planned = instant => ({
      ...typedTime(instant, f.timeZone),
      recorded: null,
    });
    change({
      clockIn: clockIn.time ? clockIn : planned(shift.start),
      clockOut: planned(scheduledEnd),
    });
  }

  // The first time that the clock shows the clock-out's time, once the shift has begun.
  const overnight = clockOut.time < clockIn.time;
  const likelyDate = addDays(clockIn.date, overnight ? 1 : 0);
  const hasUnlikelyDate =
    clockIn.time &&
    clockOut.time &&
    clockOut.time !== clockIn.time &&
    clockOut.date !== likelyDate;
  const mayEndAsScheduled =
    scheduledEnd <= meaning.now &&
    (!clockOut.time ||
      (!meaning.problem &&
        msBetween(scheduledEnd, meaning.times.clockOut) >= OVERRUN_MS));

  return (
    <>
      {endOnly ? null : (
        <PunchField
          name="clockIn"
          point={points.clockIn}
          onChange={changeClockIn}
        />
      )}
      <PunchField
        name="clockOut"
        point={points.clockOut}
        clearable={canBeOpen}
        startAt={scheduledEnd ? f.timeOf(scheduledEnd) : '17:00'}
        hint={canBeOpen && !clockOut.time && t('timesheets.times.openHint')}
        onChange={changeClockOut}
      />
      {hasUnlikelyDate ? (
        <Shortcut
          icon={overnight ? 'weather-night' : 'calendar-arrow-left'}
          label={t(`timesheets.times.${overnight ? 'nextDay' : 'sameDay'}`)}
          onPress={() =>
            change({clockOut: {...clockOut, date: likelyDate, turn: null}})
          }
        />
      ) : null}
      {mayEndAsScheduled ? (
        <Shortcut
          icon="calendar-check-outline"
          label={
            clockIn.time
              ? t('timesheets.times.scheduledEnd', {
                  time: f.punchTime(scheduledEnd),
                })
              : t('timesheets.times.scheduled', {
                  times: f.timeRange(shift.start, shift.end),
                })
          }
          onPress={fillFromSchedule}
        />
      ) : null}
      {breaks.map((rest, index) => (
        <BreakField
          key={index}
          index={index}
          points={points.breaks[index]}
          clockIn={clockIn}
          onChange={next =>
            change({breaks: breaks.map(each => (each === rest ? next : each))})
          }
          onRemove={() =>
            change({breaks: breaks.filter(each => each !== rest)})
          }
        />
      ))}
      {endOnly || breaks.length >= LIMITS.breaks.max ? null : (
        <Shortcut
          icon="plus"
          label={t('timesheets.times.addBreak')}
          onPress={() =>
            change({
              breaks: [...breaks, {start: blankTime(), end: blankTime()}],
            })
          }
        />
      )}
      <WorkedPreview {...meaning} recordedMin={times.recordedMin} />
      {times.entry && !meaning.problem ? (
        <MovedSwitchNotice entry={times.entry} times={meaning.times} />
      ) : null}
      {meaning.problem || !meaning.times.clockOut ? null : (
        <PayEffect
          userId={times.userId}
          entry={times.entry}
          times={meaning.times}
        />
      )}
      <ClosedDateNotice dates={[workDate, times.entry?.workDate]} />
    </>
  );
}

const useStyles = makeStyles(({space}) => ({
  shortcut: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: -space.sm,
    marginLeft: -space.sm,
  },
}));

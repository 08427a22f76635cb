import {FLAG_RULES, ROUTINE} from '@punchwell/rules/flags';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Chips from '@components/badges/Chips';
import Notice from '@components/feedback/Notice';
import {ROUTES} from '@constants/routes';
import useFormatsOn from '@hooks/useFormatsOn';
import {selectEntryInTheWay} from '@redux/timesheetSelectors';
import MealNotice from './MealNotice';

const LOOKS = {
  overlap: {icon: 'call-merge'},
  no_clock_in: {icon: 'clock-remove-outline'},
  voided_while_open: {icon: 'cancel'},
  provisional: {icon: 'account-clock-outline'},
  account_ended: {icon: 'account-off-outline'},
  out_of_order: {icon: 'swap-vertical'},
  on_leave: {icon: 'calendar-account-outline'},
  own_edit: {icon: 'account-edit-outline'},
  unproved: {icon: 'account-question-outline', tone: 'coral'},
  pin_only: {icon: 'dialpad'},
  kiosk_moved: {icon: 'tablet'},
  face_failed: {icon: 'account-question-outline', tone: 'coral'},
  face_missing: {icon: 'camera-off-outline', tone: 'coral'},
  face_lookalike: {icon: 'account-multiple-outline'},
  face_reused: {icon: 'image-multiple-outline', tone: 'coral'},
  face_not_live: {icon: 'account-box-outline'},
  face_retried: {icon: 'camera-retake-outline'},
  face_reenrolled: {icon: 'account-sync-outline'},
  mock_location: {icon: 'map-marker-question-outline', tone: 'coral'},
  meal_missed: {icon: 'silverware-fork-knife'},
  outside_site: {icon: 'map-marker-off-outline'},
  over_16h: {icon: 'timer-alert-outline'},
  overran: {icon: 'timer-alert-outline'},
  no_position: {icon: 'crosshairs-question'},
  long_break: {icon: 'coffee-outline'},
  from_browser: {icon: 'web'},
  was_online: {icon: 'wifi-alert'},
  clock_skew: {icon: 'clock-alert-outline'},
  sent_late: {icon: 'cloud-clock-outline'},
};

/** Leads to the other entry, unless that has been moved or voided since. */
function OverlapNotice({entry, ...look}) {
  const {t} = useTranslation();
  const f = useFormatsOn(entry.workDate);
  const {push} = useNavigation();
  const other = useSelector(state => selectEntryInTheWay(state, entry));
  const cause = other ? 'overlap' : 'held';

  return (
    <Notice
      {...look}
      title={t(`timesheets.flags.${cause}.title`)}
      text={t(`timesheets.flags.${cause}.text`, {
        times: other && f.timeRange(other.clockIn, other.clockOut),
      })}
      action={
        other && {
          label: t('timesheets.entry.seeOther'),
          onPress: () => push(ROUTES.ENTRY_DETAIL, {entryId: other.id}),
        }
      }
    />
  );
}

/** The flags that have more to say, or to do, than a text. */
const OWN_NOTICES = {overlap: OverlapNotice, meal_missed: MealNotice};

/** Flags by name alone. */
export function FlagChips({flags}) {
  const {t} = useTranslation();
  const chipOf = flag => ({
    tone: FLAG_RULES[flag]?.accept === ROUTINE ? 'slate' : 'yellow',
    ...LOOKS[flag],
    label: t(`timesheets.flags.${flag}.title`),
  });
  return <Chips chips={flags.map(chipOf)} />;
}

/** The flags that wait for a manager, in plain words. */
export default function FlagNotices({entry, flags = entry.openFlags}) {
  const {t} = useTranslation();
  const f = useFormatsOn(entry.workDate);

  const awayAt = end =>
    entry[`${end}OnSite`] === false &&
    entry[`${end}DistanceM`] != null &&
    t(`timesheets.flags.outside_site.${end}`, {
      distance: f.distance(entry[`${end}DistanceM`]),
    });
  const details = {
    overran:
      entry.scheduledEnd &&
      t('timesheets.flags.overran.scheduled', {
        day: f.day(entry.scheduledEnd),
        time: f.time(entry.scheduledEnd),
      }),
    outside_site: ['in', 'out'].map(awayAt).filter(Boolean).join(' '),
  };

  return flags.map(flag => {
    const Own = OWN_NOTICES[flag];
    return Own ? (
      <Own key={flag} tone="yellow" {...LOOKS[flag]} entry={entry} />
    ) : (
      <Notice
        key={flag}
        tone="yellow"
        {...LOOKS[flag]}
        title={t(`timesheets.flags.${flag}.title`)}
        text={details[flag] || t(`timesheets.flags.${flag}.text`)}
      />
    );
  });
}

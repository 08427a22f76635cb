import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import SwitchField from '@components/inputs/SwitchField';
import useFormats from '@hooks/useFormats';
import useWorkName from '@hooks/useWorkName';
import {selectPlanTeam} from '@redux/planSelectors';
import {selectPlanList} from '@redux/scheduleSelectors';
import {selectUsers} from '@redux/selectors';
import {joinFacts} from '@utils/wording';

// The parts of the shift form that show only when they have something to say.

/** What someone else has made of the shift since it was `opened`. */
export function ChangedNotice({opened, shift}) {
  const {t} = useTranslation();
  const f = useFormats();
  const users = useSelector(selectUsers);
  const nameOf = useWorkName();
  const describe = each =>
    joinFacts(
      f.name(users[each.userId]),
      f.day(each.start),
      f.timeRange(each.start, each.end),
      nameOf(each),
    );

  if (!shift) return <Notice tone="yellow" text={t('schedule.form.gone')} />;
  return describe(shift) === describe(opened) ? null : (
    <Notice
      role="alert"
      tone="yellow"
      title={t('schedule.form.changed')}
      text={describe(shift)}
    />
  );
}

export function LeaveNotice({userId, dates}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {users, away} = useSelector(selectPlanTeam);
  const days = dates.filter(date =>
    away.get(userId)?.some(day => day.date === date),
  );
  return days.length > 0 ? (
    <Notice
      tone="yellow"
      text={t('schedule.form.onLeave', {
        name: f.name(users[userId]),
        days: days.sort().map(f.day).join(', '),
      })}
    />
  ) : null;
}

/** Lets a new shift join the drafts of a `week` that has some. */
export function DraftField({week, isOn}) {
  const {t} = useTranslation();
  const hasDrafts = useSelector(selectPlanList).some(
    each => each.draft && week.holds(each),
  );
  return hasDrafts || isOn ? (
    <SwitchField
      name="draft"
      label={t('schedule.form.asDraft')}
      hint={t('schedule.form.asDraftHint')}
    />
  ) : null;
}

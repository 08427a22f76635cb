import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import useNow from '@hooks/useNow';
import {selectShiftsToCome} from '@redux/planSelectors';

/** Counts the shifts to come that these people have at these sites, which a form is about to take from them. */
export default function ShiftsLeftBehind({userIds, siteIds}) {
  const {t} = useTranslation();
  const now = useNow();
  const people = new Set(userIds);
  const count = useSelector(state => selectShiftsToCome(state, now)).filter(
    ({userId, siteId}) => people.has(userId) && siteIds.includes(siteId),
  ).length;
  return count > 0 ? (
    <Notice
      role="status"
      tone="yellow"
      text={t('schedule.fix.unassigning', {count})}
    />
  ) : null;
}

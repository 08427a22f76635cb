import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ROUTES} from '@constants/routes';
import useNow from '@hooks/useNow';
import {selectCan, selectHasClock} from '@redux/accessSelectors';
import {selectReviewCount} from '@redux/reviewSelectors';
import {selectMe} from '@redux/selectors';
import {ROLE_TABS} from './roleTabs';

/** The tabs of whoever is signed in, each with its `name`, `title`, `icon` and `badge`. */
export default function useRoleTabs() {
  const {t} = useTranslation();
  const role = useSelector(state => selectMe(state)?.role);
  const hasClock = useSelector(selectHasClock);
  const now = useNow();
  const toReview = useSelector(state =>
    selectCan(state, 'review') ? selectReviewCount(state, now) : 0,
  );
  const badges = {[ROUTES.TEAM_TIMESHEETS]: toReview};

  return ROLE_TABS[role]
    .filter(tab => hasClock || !tab.needsClock)
    .map(({name, label, icon}) => ({
      name,
      icon,
      title: t(label),
      badge: badges[name],
    }));
}

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import {ROUTES} from '@constants/routes';
import {selectHasClock} from '@redux/accessSelectors';
import {ON_BREAK, WORKING} from '@redux/dashboardSelectors';
import {selectCurrentEntry} from '@redux/punchSelectors';
import {selectMe} from '@redux/selectors';
import {STATUS_LOOKS} from './statusLooks';

/** Keeps the clock one tap away for a manager who is paid by it, or is on it now. */
export default function MyClockRow() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const entry = useSelector(selectCurrentEntry);
  const isPaidByIt = useSelector(
    state => selectHasClock(state) && selectMe(state).hourly,
  );
  if (!entry && !isPaidByIt) return null;

  const status = entry?.state === 'onBreak' ? ON_BREAK : WORKING;
  return (
    <RowGroup>
      <ListRow
        {...STATUS_LOOKS[status]}
        {...(!entry && {tone: 'slate'})}
        label={t('settings.myClock')}
        detail={t(`roles.myClock.${entry ? status : 'off'}`)}
        onPress={() => navigate(ROUTES.HOME)}
      />
    </RowGroup>
  );
}

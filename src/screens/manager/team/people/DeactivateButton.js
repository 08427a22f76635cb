import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useNow from '@hooks/useNow';
import {isOnTheClock} from '@punchwell/rules/standing';
import {useSavePersonMutation} from '@redux/endpoints/team';
import {selectShiftsOf} from '@redux/scheduleSelectors';
import {selectUserId} from '@redux/selectors';
import {selectEntriesOf} from '@redux/timesheetSelectors';
import EndButton from '../EndButton';

export default function DeactivateButton({user}) {
  const {t} = useTranslation();
  const now = useNow();
  const [savePerson] = useSavePersonMutation();
  const {id, name} = user;
  const isMe = useSelector(selectUserId) === id;
  const shifts = useSelector(state => selectShiftsOf(state, id));
  const isClockedIn = useSelector(state =>
    selectEntriesOf(state, id).some(isOnTheClock),
  );
  if (isMe || !user.active) return null;

  const count = shifts.filter(({start}) => start > now).length;
  const line = (icon, key) => ({
    icon,
    text: t(`team.deactivate.${key}`, {count}),
  });

  return (
    <EndButton
      icon="account-off-outline"
      label={t('team.deactivate.action')}
      title={t('team.deactivate.title', {name})}
      confirmLabel={t('team.deactivate.confirm')}
      done={t('team.deactivate.done', {name})}
      onEnd={() => savePerson({id, active: false}).unwrap()}
      lines={[
        line('logout', 'signedOut'),
        isClockedIn && line('clock-alert-outline', 'clockedOut'),
        count > 0 && line('calendar-month-outline', 'shifts'),
        line('chart-box-outline', 'hours'),
        user.enrolledAt && line('face-recognition', 'face'),
      ]}
    />
  );
}

import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import {ROUTES} from '@constants/routes';
import {selectUserId} from '@redux/selectors';
import WeekScreen from './WeekScreen';

export default function TimesheetScreen({navigation: {navigate}}) {
  const {t} = useTranslation();
  return (
    <WeekScreen
      userId={useSelector(selectUserId)}
      title={t('common.tabs.timesheet')}
      emptyText={t('timesheets.week.emptyMine')}
      renderButtons={date => (
        <ButtonRow>
          <Button
            kind="secondary"
            icon="plus"
            label={t('timesheets.kinds.missed_shift')}
            onPress={() => navigate(ROUTES.CORRECTION_REQUEST, {date})}
          />
          <Button
            kind="secondary"
            icon="plus"
            label={t('timesheets.kinds.sick_day')}
            onPress={() => navigate(ROUTES.SICK_DAY_REQUEST, {date})}
          />
        </ButtonRow>
      )}
    />
  );
}

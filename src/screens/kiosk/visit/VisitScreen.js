import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Screen from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import useToday from '@hooks/useToday';
import {selectNeedsEnrolment} from '@redux/punchSelectors';
import {selectMe} from '@redux/selectors';
import Decisions from '@screens/employee/home/Decisions';
import ConfirmPrompt from '@screens/payroll/payslip/ConfirmPrompt';
import LanguageRow from '@screens/settings/LanguageRow';
import useLeaveChoices from '@screens/timesheets/leave/useLeaveChoices';
import {REQUEST_ICONS} from '@screens/timesheets/requests/requestLooks';

/** Where a visit opens: what has been decided or waits for the person, and the ways to their records. */
export default function VisitScreen({navigation: {navigate}}) {
  const {t} = useTranslation();
  const f = useFormats();
  const now = useNow();
  const today = useToday();
  const {pinIssuedAt} = useSelector(selectMe);
  const needsEnrolment = useSelector(selectNeedsEnrolment);
  const leaveChoices = useLeaveChoices();
  const row = (route, icon, label, params) => ({
    icon,
    label,
    onPress: () => navigate(route, params),
  });

  return (
    <Screen
      title={t('kiosk.list.modes.hours')}
      subtitle={f.longDay(now)}
      offlineText={t('common.form.offline')}>
      <ConfirmPrompt />
      <Decisions now={now} />
      <RowGroup>
        <ListRow
          {...row(
            ROUTES.TIMESHEET,
            'chart-box-outline',
            t('settings.myTimesheet'),
          )}
          detail={t('kiosk.visit.timesheet')}
        />
        <ListRow
          {...row(
            ROUTES.SCHEDULE,
            'calendar-month-outline',
            t('settings.mySchedule'),
          )}
        />
      </RowGroup>
      <RowGroup title={t('timesheets.ask.title')}>
        <ListRow
          {...row(
            ROUTES.CORRECTION_REQUEST,
            REQUEST_ICONS.missed_shift,
            t('timesheets.ask.missedShift'),
            {date: today},
          )}
        />
        {leaveChoices.map(({open, ...choice}) => (
          <ListRow key={choice.label} {...choice} onPress={() => open(today)} />
        ))}
      </RowGroup>
      <RowGroup title={t('settings.account')}>
        {needsEnrolment ? (
          <ListRow
            {...row(
              ROUTES.FACE_ENROLMENT,
              'face-recognition',
              t('clock.setup.enrol'),
            )}
          />
        ) : null}
        <LanguageRow />
        <ListRow
          {...row(ROUTES.KIOSK_PIN, 'dialpad', t('kiosk.visit.changePin'))}
          detail={
            pinIssuedAt &&
            t('kiosk.visit.pinIssued', {date: f.date(pinIssuedAt)})
          }
        />
        <ListRow
          {...row(ROUTES.PRIVACY, 'shield-lock-outline', t('settings.privacy'))}
        />
      </RowGroup>
    </Screen>
  );
}

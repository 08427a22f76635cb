import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '@constants/routes';
import {LEAVE_ICONS} from './leaveLooks';

/** The ways to ask for one's own leave, each `{icon, label, open(date)}`. */
export default function useLeaveChoices() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return ['sick', 'vacation'].map(type => ({
    icon: LEAVE_ICONS[type],
    label: t(`leave.ask.${type}`),
    open: date => navigate(ROUTES.LEAVE_FORM, {type, date}),
  }));
}

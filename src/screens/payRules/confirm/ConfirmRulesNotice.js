import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import {ROUTES} from '@constants/routes';
import useCan from '@hooks/useCan';
import {selectRulesAnswered} from '@redux/dashboardSelectors';

/** Leads a manager to set-up's questions, until they are answered. `instead` leaves this screen for them. */
export default function ConfirmRulesNotice({instead}) {
  const {t} = useTranslation();
  const {navigate, replace} = useNavigation();
  const canAnswer = useCan('manageRules');
  const isAnswered = useSelector(selectRulesAnswered);
  if (isAnswered || !canAnswer) return null;
  return (
    <Notice
      tone="yellow"
      icon="scale-balance"
      title={t('payRules.ask.title')}
      text={t('payRules.ask.text')}
      action={{
        label: t('payRules.ask.action'),
        onPress: () => (instead ? replace : navigate)(ROUTES.CONFIRM_RULES),
      }}
    />
  );
}

import {firstOpenDay} from '@punchwell/rules/payPeriods';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import {ROUTES} from '@constants/routes';
import useCan from '@hooks/useCan';
import {selectOrg} from '@redux/selectors';

/** Why a period can't be closed yet, and the way past that. */
export default function Obstacle({period: {blockedBy}, onChoose}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const org = useSelector(selectOrg);
  const actions = {
    rules_unconfirmed: useCan('manageRules') && {
      label: t('payroll.blocked.confirmRules'),
      onPress: () => navigate(ROUTES.CONFIRM_RULES),
    },
    earlier_period_open: {
      label: t('payroll.blocked.openEarlier'),
      onPress: () => onChoose(firstOpenDay(org)),
    },
  };

  return blockedBy ? (
    <Notice
      tone={blockedBy === 'rules_unconfirmed' ? 'yellow' : 'blue'}
      text={t(`payroll.blocked.${blockedBy}`)}
      action={actions[blockedBy]}
    />
  ) : null;
}

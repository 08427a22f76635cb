import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import RowGroup from '@components/cards/RowGroup';
import EmptyState from '@components/feedback/EmptyState';
import Screen from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import useCan from '@hooks/useCan';
import ExportRow from '@screens/timesheets/export/ExportRow';

export default function NoSchedule({frame}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const setsRules = useCan('manageRules');

  return (
    <Screen {...frame} broad>
      <EmptyState
        title={t('payroll.noSchedule.title')}
        text={t(`payroll.noSchedule.${setsRules ? 'text' : 'askManager'}`)}
        action={
          setsRules && {
            label: t('payroll.noSchedule.action'),
            onPress: () => navigate(ROUTES.CONFIRM_RULES),
          }
        }
      />
      <RowGroup>
        <ExportRow />
      </RowGroup>
    </Screen>
  );
}

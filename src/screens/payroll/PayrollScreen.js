import {useTranslation} from 'react-i18next';
import PayrollView from './PayrollView';

export default function PayrollScreen() {
  const {t} = useTranslation();
  return <PayrollView frame={{title: t('roles.payroll')}} />;
}

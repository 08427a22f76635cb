import {useTranslation} from 'react-i18next';
import TextField from '@components/inputs/TextField';

export default function PayrollIdField(props) {
  const {t} = useTranslation();
  return (
    <TextField
      name="payrollId"
      label={t('payroll.people.payrollId')}
      hint={t('payroll.people.idHint')}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

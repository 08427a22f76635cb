import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import {ROUTES} from '@constants/routes';
import {selectOrg} from '@redux/selectors';
import {formatName} from '../wording';

export default function FileRow({from}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const format = useSelector(state => selectOrg(state).payrollFormat);
  return (
    <ListRow
      icon="file-cog-outline"
      label={t('payroll.file.title')}
      detail={format && formatName(t, format)}
      onPress={() => navigate(ROUTES.PAYROLL_FILE, {from, format})}
    />
  );
}

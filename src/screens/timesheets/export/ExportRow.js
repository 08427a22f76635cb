import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import {ROUTES} from '@constants/routes';
import {selectAtKiosk} from '@redux/selectors';

/** Opens Export, starting from these dates and this person if they are given. */
export default function ExportRow({from, to, userId}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  // A file would stay on the tablet.
  return useSelector(selectAtKiosk) ? null : (
    <ListRow
      icon="tray-arrow-up"
      label={t('timesheets.export.title')}
      onPress={() => navigate(ROUTES.EXPORT, {from, to, userId})}
    />
  );
}

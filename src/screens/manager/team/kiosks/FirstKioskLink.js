import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import {ROUTES} from '@constants/routes';
import {selectOrg} from '@redux/selectors';
import {selectOpenSites} from '@redux/teamSelectors';

/** The way in for an organisation that has a site and no kiosk. */
export default function FirstKioskLink() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {usesKiosks} = useSelector(selectOrg);
  const hasSite = useSelector(selectOpenSites).length > 0;
  return hasSite && !usesKiosks ? (
    <Button
      kind="link"
      label={t('kiosks.start')}
      onPress={() => navigate(ROUTES.KIOSK_FORM)}
    />
  ) : null;
}

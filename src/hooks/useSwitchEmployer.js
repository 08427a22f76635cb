import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '@constants/routes';
import {useEmployers} from '@providers/RuntimeProvider';

/** The props of a button that leads to the person's other employers, or null if they have none. */
export default function useSwitchEmployer() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {showing, listed} = useEmployers();
  return listed.some(({id}) => id !== showing.id)
    ? {
        icon: 'swap-horizontal',
        label: t('employers.switch'),
        onPress: () => navigate(ROUTES.EMPLOYERS),
      }
    : null;
}

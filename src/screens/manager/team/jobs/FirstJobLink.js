import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import {ROUTES} from '@constants/routes';

/** The only mention of jobs in an organisation that has none. */
export default function FirstJobLink() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <Button
      kind="link"
      label={t('jobs.start')}
      onPress={() => navigate(ROUTES.JOB_FORM)}
    />
  );
}

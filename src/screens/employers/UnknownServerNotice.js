import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Notice from '@components/feedback/Notice';
import {ROUTES} from '@constants/routes';
import {useEmployers} from '@providers/RuntimeProvider';

/** For a phone that was updated from a build that named its server to one that doesn't. */
export default function UnknownServerNotice() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return useEmployers().showing.url ? null : (
    <Notice
      tone="yellow"
      title={t('employers.unknown.title')}
      text={t('employers.unknown.text')}
      action={{
        label: t('employers.unknown.action'),
        onPress: () => navigate(ROUTES.CONNECT),
      }}
    />
  );
}

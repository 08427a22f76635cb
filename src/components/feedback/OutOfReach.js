import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Screen from '@components/layout/Screen';
import EmptyState from './EmptyState';

/** Replaces a supervisor's open screen about someone who has left their sites. */
export default function OutOfReach() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title="">
      <EmptyState
        picture="people"
        title={t('roles.outOfReach.title')}
        text={t('roles.outOfReach.text')}
        action={{
          label: t('common.close'),
          onPress: () => navigation.popToTop(),
        }}
      />
    </Screen>
  );
}

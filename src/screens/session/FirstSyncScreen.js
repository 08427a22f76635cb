import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import {useServices} from '@providers/RuntimeProvider';
import SwitchEmployerButton from '@screens/employers/SwitchEmployerButton';
import FirstFetch from './FirstFetch';

/** Shown between signing in and having the records that every other screen needs. */
export default function FirstSyncScreen() {
  const {t} = useTranslation();
  const {session} = useServices();
  return (
    <FirstFetch>
      <SwitchEmployerButton />
      <Button
        kind="link"
        label={t('session.signOut')}
        onPress={session.signOut}
      />
    </FirstFetch>
  );
}

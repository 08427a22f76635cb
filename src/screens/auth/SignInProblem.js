import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Notice from '@components/feedback/Notice';
import {useServices} from '@providers/RuntimeProvider';
import {errorText} from '@utils/errors';
import {toast} from '@utils/toast';

const DEACTIVATED = ['account_deactivated', 'sign_in_deactivated'];

/** Why someone is signed out. A deactivated person is led to their data, which is still theirs. */
export function SignedOutNotice({code}) {
  const {t} = useTranslation();
  const {privacy} = useServices();
  const text = errorText({code});
  const action = DEACTIVATED.includes(code) && {
    label: t('privacy.dataPage'),
    onPress: () => Linking.openURL(privacy.dataPageUrl()).catch(toast.error),
  };
  return <Notice role="status" text={text} action={action} />;
}

export default function SignInProblem(failure) {
  const code = failure.error?.code;
  return DEACTIVATED.includes(code) ? (
    <SignedOutNotice code={code} />
  ) : (
    <ErrorNotice {...failure} />
  );
}

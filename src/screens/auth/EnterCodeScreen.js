import {CODE_LENGTH} from '@punchwell/rules/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import ErrorNotice from '@components/feedback/ErrorNotice';
import LoadingState from '@components/feedback/LoadingState';
import Picture from '@components/feedback/Picture';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import useAction from '@hooks/useAction';
import {useServices} from '@providers/RuntimeProvider';
import {
  useCreateOrganisationMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
} from '@redux/endpoints/auth';
import {isRefusal} from '@utils/errors';
import {toast} from '@utils/toast';
import AuthIntro from './AuthIntro';
import CodeCells from './CodeCells';
import ResendLink from './ResendLink';
import useSignIn from './useSignIn';

// On a shorter screen the picture would push the cells under the keyboard.
const MIN_HEIGHT_FOR_PICTURE = 700;

/** Takes `email`, and the `organisation` if the code is to create one. */
export default function EnterCodeScreen({route}) {
  const {email, organisation} = route.params;
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const {time} = useServices();
  const signIn = useSignIn();
  const [verifyCode] = useVerifyCodeMutation();
  const [requestCode] = useRequestCodeMutation();
  const [createOrganisation] = useCreateOrganisationMutation();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(time.now);

  const verify = useAction(async typed => {
    const {data, error} = await verifyCode({email, code: typed});
    if (error) {
      setCode(isRefusal(error) ? '' : typed);
      throw error;
    }
    await signIn(data);
  });

  const resend = useAction(async () => {
    await (
      organisation ? createOrganisation(organisation) : requestCode({email})
    ).unwrap();
    type('');
    setSentAt(time.now());
    toast.success(t('auth.code.resent'));
  });

  function type(typed) {
    verify.clearError();
    resend.clearError();
    setCode(typed);
    if (typed.length === CODE_LENGTH) {
      verify.run(typed);
    }
  }

  const refused = isRefusal(verify.error);
  return (
    <Screen plain title="" offlineText={null}>
      <AuthIntro
        picture={
          height >= MIN_HEIGHT_FOR_PICTURE && (
            <Picture name="mail" width={130} />
          )
        }
        title={t('auth.code.title')}
        text={t('auth.code.text')}>
        <Text variant="strong" center>
          {email}
        </Text>
      </AuthIntro>
      <CodeCells value={code} onChange={type} invalid={refused} />
      <ErrorNotice
        error={resend.error ?? verify.error}
        onRetry={resend.error || refused ? null : () => verify.run(code)}
      />
      {verify.busy ? (
        <View>
          <LoadingState text={t('auth.code.checking')} />
        </View>
      ) : (
        <ResendLink sentAt={sentAt} busy={resend.busy} onPress={resend.run} />
      )}
    </Screen>
  );
}

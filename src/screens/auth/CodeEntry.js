import {CODE_LENGTH, LONG_CODE} from '@punchwell/rules/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import LoadingState from '@components/feedback/LoadingState';
import Notice from '@components/feedback/Notice';
import Picture from '@components/feedback/Picture';
import TextField from '@components/inputs/TextField';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import useAction from '@hooks/useAction';
import {useServices} from '@providers/RuntimeProvider';
import {isRefusal} from '@utils/errors';
import {toast} from '@utils/toast';
import AuthIntro from './AuthIntro';
import CodeCells from './CodeCells';
import {codeRequested} from './codeRequest';
import ResendLink from './ResendLink';
import SignInProblem from './SignInProblem';

// On a shorter screen the picture would push the cells under the keyboard.
const MIN_HEIGHT_FOR_PICTURE = 700;

const lettersOf = typed => typed.replace(/[^a-z]/gi, '');

/**
 * The screen that takes a code mailed to `email`. `onCode(code)` checks it, `onResend()` starts the
 * call that mails another, and `doubt` is what `codeRequested` said of the first.
 */
export default function CodeEntry({email, doubt, onCode, onResend, children}) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const {time} = useServices();
  const [code, setCode] = useState('');
  const [isLong, setIsLong] = useState(false);
  const [sent, setSent] = useState(() => ({at: time.now(), doubt}));

  const verify = useAction(async typed => {
    try {
      await onCode(isLong ? lettersOf(typed) : typed);
    } catch (error) {
      if (isRefusal(error) && !isLong) setCode('');
      if (error.details?.longCodeNeeded) setIsLong(true);
      throw error;
    }
  });

  const resend = useAction(async () => {
    const latest = {doubt: await codeRequested(onResend()), at: time.now()};
    type('');
    setIsLong(false);
    setSent(latest);
    if (!latest.doubt) toast.success(t('auth.code.resent'));
  });

  function type(typed) {
    verify.clearError();
    resend.clearError();
    setCode(typed);
    if (
      isLong
        ? lettersOf(typed).length === LONG_CODE.length
        : typed.length === CODE_LENGTH
    ) {
      verify.run(typed);
    }
  }

  const error = resend.error ?? verify.error;
  const refused = isRefusal(verify.error);
  return (
    <Screen plain title="" offlineText={null}>
      <AuthIntro
        picture={
          height >= MIN_HEIGHT_FOR_PICTURE &&
          !sent.doubt &&
          !isLong && <Picture name="mail" width={130} />
        }
        title={t('auth.code.title')}
        text={t(isLong ? 'auth.code.longText' : 'auth.code.text')}>
        <Text variant="strong" center>
          {email}
        </Text>
      </AuthIntro>
      {isLong ? (
        <TextField
          autoFocus
          label={t('auth.code.longLabel')}
          placeholder="XXXX-XXXX-XXXX"
          value={code}
          onChange={type}
          onSubmitEditing={() => lettersOf(code) && verify.run(code)}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      ) : (
        <CodeCells value={code} onChange={type} invalid={refused} />
      )}
      <SignInProblem
        error={
          isLong && error?.code === 'code_invalid'
            ? t('refusals.long_code_wrong')
            : error
        }
        onRetry={resend.error || refused ? null : () => verify.run(code)}
      />
      {sent.doubt && !error ? (
        <Notice
          role="status"
          tone="yellow"
          text={t(`auth.code.doubt.${sent.doubt}`)}
        />
      ) : null}
      {verify.busy ? (
        <View>
          <LoadingState text={t('auth.code.checking')} />
        </View>
      ) : (
        <ResendLink sentAt={sent.at} busy={resend.busy} onPress={resend.run} />
      )}
      {children}
    </Screen>
  );
}

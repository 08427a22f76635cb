import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import Button from '@components/buttons/Button';
import Logo from '@components/icons/Logo';
import EmailField from '@components/inputs/EmailField';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import useAuthOptions from '@hooks/useAuthOptions';
import useForm from '@hooks/useForm';
import useIsTablet from '@hooks/useIsTablet';
import {usePage} from '@providers/RuntimeProvider';
import {useRequestCodeMutation} from '@redux/endpoints/auth';
import {selectSession} from '@redux/selectors';
import {selectAccountReceipt} from '@redux/slices/privacy';
import ServerLine from '@screens/employers/ServerLine';
import DeletedNotice from '@screens/settings/privacy/DeletedNotice';
import {emailAddress} from '@utils/schemas';
import AuthIntro from './AuthIntro';
import AuthPage from './AuthPage';
import AuthTop from './AuthTop';
import {codeRequested} from './codeRequest';
import OrRule from './OrRule';
import SignInProblem, {SignedOutNotice} from './SignInProblem';
import usePasskeySignIn from './usePasskeySignIn';

const schema = object({email: emailAddress()});

export default function SignInScreen({navigation}) {
  const {t} = useTranslation();
  const {notice} = useSelector(selectSession);
  const receipt = useSelector(selectAccountReceipt);
  const options = useAuthOptions();
  // A tablet is often made ready before its kiosk is added. A browser has an address for pairing.
  const isTablet = useIsTablet();
  const isTabletApp = !usePage() && isTablet;
  const passkey = usePasskeySignIn();
  const [requestCode] = useRequestCodeMutation();

  const form = useForm({
    initialValues: {email: ''},
    schema,
    async onSubmit({email}) {
      passkey.clearError();
      const doubt = await codeRequested(requestCode({email}));
      navigation.navigate(ROUTES.ENTER_CODE, {email, doubt});
    },
  });

  function signInByPasskey() {
    form.setErrors({});
    form.setStatus(undefined);
    passkey.run();
  }

  const failure = [
    {error: form.status, onRetry: form.submit},
    {error: passkey.error},
    {error: options.error, onRetry: options.retry},
  ].find(({error}) => error);

  const otherWays = (
    <>
      {options.createOrg ? (
        <View style={styles.create}>
          <Text variant="note" color="secondary" center>
            {t('auth.signIn.manageTeam')}
          </Text>
          <Button
            kind="link"
            label={t('auth.create.title')}
            onPress={() =>
              navigation.navigate(ROUTES.CREATE_ORGANISATION, {
                email: form.values.email,
              })
            }
          />
        </View>
      ) : null}
      {options.kiosks || isTabletApp ? (
        <Button
          kind="link"
          icon="tablet"
          testID="pair-kiosk"
          label={t('kiosk.pair.link')}
          onPress={() => navigation.navigate(ROUTES.PAIR_KIOSK)}
        />
      ) : null}
    </>
  );

  return (
    <AuthPage above={<AuthTop />} below={otherWays}>
      <AuthIntro
        picture={<Logo />}
        title={t('auth.signIn.title')}
        text={t('auth.signIn.text')}
      />
      <ServerLine />
      {receipt ? (
        <DeletedNotice
          receipt={receipt}
          handedOn={form.dirty || passkey.busy}
        />
      ) : null}
      {notice && !receipt && !form.status && !passkey.error ? (
        <SignedOutNotice code={notice} />
      ) : null}
      <FormikProvider value={form}>
        <EmailField
          name="email"
          label={t('auth.email')}
          placeholder={t('auth.emailExample')}
          icon="email-outline"
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
      </FormikProvider>
      <SignInProblem {...failure} />
      <Button
        label={t('auth.signIn.sendCode')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      {options.passkeys ? (
        <>
          <OrRule />
          <Button
            kind="secondary"
            icon="account-key-outline"
            label={t('auth.signIn.passkey')}
            busy={passkey.busy}
            onPress={signInByPasskey}
          />
        </>
      ) : null}
    </AuthPage>
  );
}

const styles = StyleSheet.create({
  create: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

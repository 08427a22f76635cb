import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import ListRow from '@components/cards/ListRow';
import Notice from '@components/feedback/Notice';
import Logo from '@components/icons/Logo';
import TextField from '@components/inputs/TextField';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useForm from '@hooks/useForm';
import {useEmployers} from '@providers/RuntimeProvider';
import AuthIntro from '@screens/auth/AuthIntro';
import AuthPage from '@screens/auth/AuthPage';
import AuthTop from '@screens/auth/AuthTop';
import OrRule from '@screens/auth/OrRule';
import {message} from '@utils/schemas';
import {hostOf, readAddress} from '@utils/serverAddress';
import {toast} from '@utils/toast';

const schema = object({
  address: string().test((typed = '', {createError}) => {
    const {problem} = readAddress(typed);
    const text = problem && message(`employers.address.${problem}`);
    return !problem || createError({message: text});
  }),
});

/** Finds an employer's server. It is the first screen of a build that names none. */
export default function ConnectScreen({navigation}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {showing, listed, preset, offer, signInAt} = useEmployers();
  const isFirst = !navigation.canGoBack();
  const known = new Set([preset, ...listed.map(({url}) => url)]);
  const form = useForm({
    initialValues: {address: ''},
    schema,
    onSubmit: ({address}) => offer(readAddress(address).url),
  });

  return (
    <AuthPage
      narrow
      title={isFirst ? undefined : ''}
      above={isFirst ? <AuthTop /> : null}>
      <AuthIntro
        picture={isFirst ? <Logo /> : null}
        title={t('employers.connect.title')}
        text={t('employers.connect.text')}
      />
      {!showing.url && showing.unsent > 0 ? (
        <Notice
          tone="yellow"
          text={t('employers.connect.waiting', {count: showing.unsent})}
        />
      ) : null}
      <Button
        icon="qrcode-scan"
        label={t('employers.scan.title')}
        onPress={() => navigation.navigate(ROUTES.SCAN_CODE)}
      />
      <OrRule />
      <FormikProvider value={form}>
        <TextField
          name="address"
          label={t('employers.address.label')}
          placeholder={t('employers.address.example')}
          icon="web"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
      </FormikProvider>
      <Button
        kind="secondary"
        label={t('employers.connect.next')}
        onPress={form.submit}
      />
      {[...known].filter(Boolean).map(url => (
        <Card outlined key={url} style={styles.card}>
          <ListRow
            icon="history"
            label={hostOf(url)}
            detail={t('employers.connect.known')}
            onPress={() => signInAt(url).catch(toast.error)}
          />
        </Card>
      ))}
    </AuthPage>
  );
}

const useStyles = makeStyles(({space}) => ({
  card: {paddingVertical: space.xs},
}));

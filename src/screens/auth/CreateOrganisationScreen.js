import {findTimeZone} from '@punchwell/rules/calendar';
import {LIMITS} from '@punchwell/rules/limits';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import FormScreen from '@components/forms/FormScreen';
import EmailField from '@components/inputs/EmailField';
import TextField from '@components/inputs/TextField';
import TimeZoneField from '@components/inputs/TimeZoneField';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import useClientId from '@hooks/useClientId';
import {useDevice} from '@providers/RuntimeProvider';
import {useCreateOrganisationMutation} from '@redux/endpoints/auth';
import {emailAddress, requiredChoice, requiredText} from '@utils/schemas';
import {codeRequested} from './codeRequest';

const schema = object({
  name: requiredText(LIMITS.name),
  managerName: requiredText(LIMITS.name),
  email: emailAddress(),
  timeZone: requiredChoice(),
});

export default function CreateOrganisationScreen({navigation, route}) {
  const {t} = useTranslation();
  const {locale} = useDevice();
  const [clientId] = useClientId();
  const [createOrganisation] = useCreateOrganisationMutation();

  async function mailCode(values) {
    const organisation = {...values, clientId};
    const doubt = await codeRequested(createOrganisation(organisation));
    return {email: organisation.email, organisation, doubt};
  }

  return (
    <FormScreen
      title={t('auth.create.title')}
      initialValues={{
        name: '',
        managerName: '',
        email: route.params?.email ?? '',
        timeZone: findTimeZone(locale.timeZone()),
      }}
      schema={schema}
      submitLabel={t('common.continue')}
      onSubmit={mailCode}
      onSaved={params => navigation.navigate(ROUTES.ENTER_CODE, params)}>
      <Text color="secondary">{t('auth.create.text')}</Text>
      <TextField
        name="name"
        label={t('auth.create.name')}
        placeholder={t('auth.create.nameExample')}
        autoCapitalize="words"
      />
      <TextField
        name="managerName"
        label={t('auth.create.managerName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <EmailField
        name="email"
        label={t('auth.create.email')}
        placeholder={t('auth.emailExample')}
        hint={t('auth.create.emailHint')}
        autoComplete="email"
      />
      <TimeZoneField
        name="timeZone"
        label={t('auth.create.timeZone')}
        hint={t('auth.create.timeZoneHint')}
      />
    </FormScreen>
  );
}

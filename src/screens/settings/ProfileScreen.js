import {LIMITS} from '@punchwell/rules/limits';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import Card from '@components/cards/Card';
import FactRow from '@components/cards/FactRow';
import FormScreen from '@components/forms/FormScreen';
import TextField from '@components/inputs/TextField';
import Text from '@components/text/Text';
import useCan from '@hooks/useCan';
import {useUpdateMeMutation} from '@redux/endpoints/account';
import {selectMySites} from '@redux/punchSelectors';
import {selectMe, selectOrg} from '@redux/selectors';
import {requiredText} from '@utils/schemas';
import {toast} from '@utils/toast';

const schema = object({name: requiredText(LIMITS.name)});

export default function ProfileScreen() {
  const {t} = useTranslation();
  const me = useSelector(selectMe);
  const org = useSelector(selectOrg);
  const siteNames = useSelector(selectMySites).map(({name}) => name);
  const managesPeople = useCan('managePeople');
  const [updateMe] = useUpdateMeMutation();

  if (!org) {
    return null;
  }

  async function save(changes) {
    await updateMe(changes).unwrap();
    toast.success(t('settings.profile.saved'));
  }

  return (
    <FormScreen
      title={t('settings.profile.title')}
      initialValues={{name: me.name}}
      schema={schema}
      onSubmit={save}>
      <TextField
        name="name"
        label={t('settings.profile.name')}
        hint={t('settings.profile.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <Card outlined>
        <FactRow label={t('settings.profile.email')} value={me.email} />
        <FactRow label={t('settings.organisation')} value={org.name} />
        <FactRow
          label={t('settings.profile.role')}
          value={t(`roles.names.${me.role}`)}
        />
        <FactRow
          label={t('settings.profile.sites')}
          value={siteNames.join(', ') || t('settings.profile.noSites')}
        />
      </Card>
      <Text variant="caption" color="secondary">
        {t(
          `settings.profile.whoChanges.${managesPeople ? 'manager' : 'employee'}`,
        )}
      </Text>
    </FormScreen>
  );
}

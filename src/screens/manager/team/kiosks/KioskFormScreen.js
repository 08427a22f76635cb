import {LIMITS} from '@punchwell/rules/limits';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import Notice from '@components/feedback/Notice';
import FormScreen from '@components/forms/FormScreen';
import SelectField from '@components/inputs/SelectField';
import TextField from '@components/inputs/TextField';
import {ROUTES} from '@constants/routes';
import useClientId from '@hooks/useClientId';
import useSave from '@hooks/useSave';
import useSiteOptions from '@hooks/useSiteOptions';
import {useAddKioskMutation} from '@redux/endpoints/kiosks';
import {requiredChoice, requiredText} from '@utils/schemas';

const SCHEMA = object({
  name: requiredText(LIMITS.name),
  siteId: requiredChoice(),
});

export default function KioskFormScreen({navigation}) {
  const {t} = useTranslation();
  const sites = useSiteOptions();
  const [clientId] = useClientId();
  const [addKiosk] = useAddKioskMutation();
  const save = useSave();

  return (
    <FormScreen
      title={t('kiosks.add')}
      initialValues={{
        name: '',
        siteId: sites.length === 1 ? sites[0].value : null,
      }}
      schema={SCHEMA}
      submitLabel={t('kiosks.form.submit')}
      onSubmit={fields => save(addKiosk({clientId, ...fields}))}
      onSaved={added =>
        navigation.replace(ROUTES.KIOSK_DETAIL, {kioskId: added.id, added})
      }>
      <Notice text={t('kiosks.about')} />
      <TextField
        name="name"
        label={t('kiosks.form.name')}
        placeholder={t('kiosks.form.example')}
        autoCapitalize="sentences"
      />
      <SelectField
        name="siteId"
        label={t('kiosks.form.site')}
        options={sites}
        emptyText={t('team.sites.empty.title')}
      />
    </FormScreen>
  );
}

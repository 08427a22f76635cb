import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import FormScreen from '@components/forms/FormScreen';
import TextField from '@components/inputs/TextField';
import useClientId from '@hooks/useClientId';
import {useSaveSiteMutation} from '@redux/endpoints/team';
import {selectSites} from '@redux/selectors';
import {changedFields} from '@utils/changedFields';
import {toast} from '@utils/toast';
import UndoNotice from '../UndoNotice';
import PlaceFields from './PlaceFields';
import RetireButton from './RetireButton';
import {SITE_SCHEMA, fieldsOf, valuesOf} from './siteValues';

export default function SiteFormScreen({route}) {
  const {t} = useTranslation();
  const site = useSelector(state => selectSites(state)[route.params?.siteId]);
  const [initial] = useState(() => valuesOf(site));
  const [clientId] = useClientId();
  const [saveSite] = useSaveSiteMutation();

  async function save(values) {
    const fields = fieldsOf(site ? changedFields(initial, values) : values);
    const {name} = await saveSite({id: site?.id, clientId, ...fields}).unwrap();
    toast.success(t(site ? 'team.saved' : 'team.site.added', {name}));
  }

  return (
    <FormScreen
      title={site ? t('team.site.edit') : t('team.sites.add')}
      initialValues={initial}
      schema={SITE_SCHEMA}
      onSubmit={save}>
      {site?.retired ? (
        <UndoNotice
          text={t('team.restore.text')}
          label={t('team.restore.action')}
          done={t('team.restore.done', {name: site.name})}
          onUndo={() => saveSite({id: site.id, retired: false}).unwrap()}
        />
      ) : null}
      <TextField
        name="name"
        label={t('team.site.name')}
        autoCapitalize="words"
      />
      <PlaceFields />
      {site && !site.retired ? <RetireButton site={site} /> : null}
    </FormScreen>
  );
}

import {useFormikContext} from 'formik';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import FormScreen from '@components/forms/FormScreen';
import PeopleField from '@components/inputs/PeopleField';
import TextField from '@components/inputs/TextField';
import useClientId from '@hooks/useClientId';
import useSave from '@hooks/useSave';
import {useSaveSiteMutation} from '@redux/endpoints/team';
import {selectSites} from '@redux/selectors';
import {selectTeam} from '@redux/teamSelectors';
import {changedFields, holderChanges, replacing} from '@utils/changedFields';
import {toast} from '@utils/toast';
import ShiftsLeftBehind from '../ShiftsLeftBehind';
import UndoNotice from '../UndoNotice';
import PlaceFields from './PlaceFields';
import RetireButton from './RetireButton';
import {SITE_SCHEMA, fieldsOf, valuesOf} from './siteValues';

function TakenFrom({site}) {
  const {initialValues, values} = useFormikContext();
  const {takeFrom} = holderChanges(initialValues.userIds, values.userIds);
  return <ShiftsLeftBehind userIds={takeFrom} siteIds={[site.id]} />;
}

export default function SiteFormScreen({route}) {
  const {t} = useTranslation();
  const {siteId, addedFor} = route.params ?? {};
  const site = useSelector(state => selectSites(state)[siteId]);
  const team = useSelector(selectTeam);
  const people = useMemo(() => team.filter(({active}) => active), [team]);
  const latest = useMemo(() => valuesOf(site, people), [site, people]);
  const [clientId] = useClientId();
  // The person's form that opened this one reads the answer under this key.
  const [saveSite] = useSaveSiteMutation({fixedCacheKey: addedFor});
  const saveAndSync = useSave();

  async function save({userIds, ...values}, {initialValues: before}) {
    const fields = site
      ? {
          id: siteId,
          ...replacing(site, fieldsOf(changedFields(before, values))),
        }
      : {clientId, ...fieldsOf(values)};
    const {name} = await saveAndSync(
      saveSite({...fields, ...holderChanges(before.userIds, userIds)}),
    );
    toast.success(t(site ? 'team.saved' : 'team.site.added', {name}));
  }

  return (
    <FormScreen
      title={site ? t('team.site.edit') : t('team.sites.add')}
      initialValues={latest}
      latestValues={latest}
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
      {site?.retired || people.length === 1 ? null : (
        <PeopleField
          label={t('team.site.people')}
          placeholder={t('team.picker.nobody')}
          people={people}
        />
      )}
      {site ? <TakenFrom site={site} /> : null}
      {site && !site.retired ? <RetireButton site={site} /> : null}
    </FormScreen>
  );
}

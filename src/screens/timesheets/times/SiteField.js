import {assignedSites} from '@punchwell/rules/geofence';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import SelectField from '@components/inputs/SelectField';
import useSiteOptions from '@hooks/useSiteOptions';
import {selectSites, selectUsers} from '@redux/selectors';

/** The site that a new entry for this person starts out with. */
export function useUsualSiteId(userId) {
  const sites = useSelector(selectSites);
  const person = useSelector(state => selectUsers(state)[userId]);
  return assignedSites(person, Object.values(sites))[0]?.id ?? null;
}

/** The form's `siteId`. Draws nothing when there is no other site to choose. */
export default function SiteField() {
  const {t} = useTranslation();
  const {siteId} = useFormikContext().initialValues;
  const options = useSiteOptions(siteId);

  return options.some(({value}) => value !== siteId) ? (
    <SelectField name="siteId" label={t('timesheets.site')} options={options} />
  ) : null;
}

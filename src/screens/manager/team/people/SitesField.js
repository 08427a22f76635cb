import {assignedSites} from '@punchwell/rules/geofence';
import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import SelectField from '@components/inputs/SelectField';
import {ROUTES} from '@constants/routes';
import {selectSiteList} from '@redux/teamSelectors';

/** Where a person may clock in. A retired site is offered only to those who already have it. */
export default function SitesField() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {values, initialValues} = useFormikContext();
  const sites = useSelector(selectSiteList).filter(
    ({id, retired}) => !retired || initialValues.siteIds.includes(id),
  );

  if (sites.length === 0) {
    return (
      <Notice
        tone="yellow"
        text={t('team.person.noSitesYet')}
        action={{
          label: t('team.sites.add'),
          onPress: () => navigation.navigate(ROUTES.SITE_FORM),
        }}
      />
    );
  }
  const hasNone = assignedSites(values, sites).length === 0;
  return (
    <SelectField
      name="siteIds"
      multiple
      label={t('team.person.sites')}
      hint={hasNone ? t('team.person.needsSite') : null}
      options={sites.map(({id, name, retired}) => ({
        value: id,
        label: retired ? t('team.person.retiredSite', {name}) : name,
      }))}
    />
  );
}

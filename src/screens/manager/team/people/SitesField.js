import {assignedSites} from '@punchwell/rules/geofence';
import {useNavigation, useRoute} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useEffect, useId} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Pill from '@components/buttons/Pill';
import Notice from '@components/feedback/Notice';
import SelectField from '@components/inputs/SelectField';
import {ROUTES} from '@constants/routes';
import {useSaveSiteMutation} from '@redux/endpoints/team';
import {selectSiteList} from '@redux/teamSelectors';
import {holderChanges} from '@utils/changedFields';
import ShiftsLeftBehind from '../ShiftsLeftBehind';

/** Gives the way to the site form. The site that is added there joins this form's `siteIds`. */
function useAddSite() {
  const navigation = useNavigation();
  const {setValues} = useFormikContext();
  const addedFor = useId();
  const [, {data: site, reset}] = useSaveSiteMutation({
    fixedCacheKey: addedFor,
  });

  useEffect(() => {
    if (!site) return;
    setValues(values => ({
      ...values,
      siteIds: [...new Set([...values.siteIds, site.id])],
    }));
    reset();
  }, [site, reset, setValues]);

  return () => navigation.navigate(ROUTES.SITE_FORM, {addedFor});
}

/** Where a person may clock in. A retired site is offered only to those who already have it. */
export default function SitesField() {
  const {t} = useTranslation();
  const add = {label: t('team.sites.add'), onPress: useAddSite()};
  const {values, initialValues} = useFormikContext();
  const userId = useRoute().params?.userId;
  const sites = useSelector(selectSiteList).filter(
    ({id, retired}) => !retired || initialValues.siteIds.includes(id),
  );

  if (sites.length === 0) {
    return (
      <Notice tone="yellow" text={t('team.person.noSitesYet')} action={add} />
    );
  }
  const hasNone = assignedSites(values, sites).length === 0;
  return (
    <View>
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
      <Pill {...add} icon="plus" />
      <ShiftsLeftBehind
        userIds={[userId]}
        siteIds={holderChanges(initialValues.siteIds, values.siteIds).takeFrom}
      />
    </View>
  );
}

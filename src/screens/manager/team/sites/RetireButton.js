import {assignedSites} from '@punchwell/rules/geofence';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useSaveSiteMutation} from '@redux/endpoints/team';
import {selectSiteList, selectTeam} from '@redux/teamSelectors';
import EndButton from '../EndButton';

export default function RetireButton({site: {id, name}}) {
  const {t} = useTranslation();
  const [saveSite] = useSaveSiteMutation();
  const sites = useSelector(selectSiteList);
  const count = useSelector(selectTeam)
    .filter(user => user.active && user.siteIds.includes(id))
    .filter(user => assignedSites(user, sites).length === 1).length;
  const line = (icon, key) => ({icon, text: t(`team.retire.${key}`, {count})});

  return (
    <EndButton
      icon="map-marker-off-outline"
      label={t('team.retire.action')}
      title={t('team.retire.title', {name})}
      confirmLabel={t('team.retire.confirm')}
      done={t('team.retire.done', {name})}
      onEnd={() => saveSite({id, retired: true}).unwrap()}
      lines={[
        line('clock-remove-outline', 'closed'),
        count > 0 && line('account-alert-outline', 'stranded'),
        line('chart-box-outline', 'hours'),
      ]}
    />
  );
}

import {assignedSites} from '@punchwell/rules/geofence';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useNow from '@hooks/useNow';
import {useSaveSiteMutation} from '@redux/endpoints/team';
import {selectShiftsToCome} from '@redux/planSelectors';
import {selectSiteList, selectTeam} from '@redux/teamSelectors';
import EndButton from '../EndButton';

export default function RetireButton({site: {id, name}}) {
  const {t} = useTranslation();
  const [saveSite] = useSaveSiteMutation();
  const sites = useSelector(selectSiteList);
  const count = useSelector(selectTeam)
    .filter(user => user.active && user.siteIds.includes(id))
    .filter(user => assignedSites(user, sites).length === 1).length;
  const now = useNow();
  const planned = useSelector(state => selectShiftsToCome(state, now)).filter(
    ({siteId}) => siteId === id,
  ).length;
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
        planned > 0 && {
          icon: 'calendar-alert',
          text: t('schedule.fix.retiring', {count: planned}),
        },
        line('chart-box-outline', 'hours'),
      ]}
    />
  );
}

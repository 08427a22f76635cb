import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Chips from '@components/badges/Chips';
import ListRow from '@components/cards/ListRow';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {selectSites} from '@redux/selectors';
import {chipsOf, stateOf} from './kioskLooks';

export default function KioskRow({kiosk, ...props}) {
  const {t} = useTranslation();
  const f = useFormats();
  const now = useNow();
  const site = useSelector(selectSites)[kiosk.siteId];
  const state = stateOf(kiosk, now);
  const lines = [
    site?.retired ? t('kiosks.siteRetired', {site: site.name}) : site?.name,
    state === 'quiet' &&
      t('kiosks.lastSeen', {when: f.dayMonthTime(kiosk.seenAt)}),
  ];
  return (
    <ListRow
      icon="tablet"
      tone={state === 'ended' ? 'slate' : 'blue'}
      label={kiosk.name}
      detail={lines.filter(Boolean).join('\n')}
      {...props}>
      <Chips chips={chipsOf(t, kiosk, now)} />
    </ListRow>
  );
}

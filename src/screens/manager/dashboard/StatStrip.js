import {useTranslation} from 'react-i18next';
import StatTile from '@components/cards/StatTile';
import Row from '@components/layout/Row';
import SectionTitle from '@components/text/SectionTitle';
import {STATUS_LOOKS} from './statusLooks';

/** The head count, at one site or all. Each tile narrows the list to its people. */
export default function StatStrip({
  atSite,
  sites,
  site,
  setSiteId,
  status,
  setStatus,
  onChooseSite,
}) {
  const {t} = useTranslation();
  const narrow = sites.length > 1 && {
    icon: 'filter-variant',
    label: t('team.dashboard.bySite'),
    onPress: onChooseSite,
  };
  const widen = {
    icon: 'filter-variant-remove',
    label: t('team.dashboard.allSites'),
    onPress: () => setSiteId(null),
  };

  return (
    <>
      <SectionTitle
        title={site?.name ?? t('team.dashboard.now')}
        action={site ? widen : narrow}
      />
      <Row wrap>
        {Object.entries(STATUS_LOOKS).map(([each, look]) => (
          <StatTile
            key={each}
            {...look}
            label={t(`team.status.${each}`)}
            value={atSite.filter(row => row.status === each).length}
            selected={status === each}
            onPress={() => setStatus(status === each ? null : each)}
          />
        ))}
      </Row>
    </>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import StatTile from '@components/cards/StatTile';
import Row from '@components/layout/Row';
import FilterSheet from '@components/sheets/FilterSheet';
import SectionTitle from '@components/text/SectionTitle';
import {selectOpenSites} from '@redux/teamSelectors';
import {STATUS_LOOKS} from './statusLooks';

/** The head count, at one site or all. Each tile narrows the list to its people. */
export default function StatStrip({
  atSite,
  site,
  setSiteId,
  status,
  setStatus,
}) {
  const {t} = useTranslation();
  const sites = useSelector(selectOpenSites);
  const [choosing, setChoosing] = useState(false);
  const chooseSite = {
    icon: 'filter-variant',
    label: site?.name ?? t('team.dashboard.anySite'),
    onPress: () => setChoosing(true),
  };

  return (
    <>
      <SectionTitle
        title={t('team.dashboard.now')}
        action={site || sites.length > 1 ? chooseSite : null}
      />
      <Row>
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
      <FilterSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('team.dashboard.chooseSite')}
        allLabel={t('team.dashboard.allSites')}
        options={sites.map(({id, name}) => ({value: id, label: name}))}
        value={site?.id ?? null}
        onSelect={setSiteId}
      />
    </>
  );
}

import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Chip from '@components/badges/Chip';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import useOpener from '@hooks/useOpener';
import {selectHeadcounts} from '@redux/teamSelectors';

export default function SiteRow({site: {id, name, radiusM, retired}}) {
  const {t} = useTranslation();
  const f = useFormats();
  const opener = useOpener(ROUTES.SITE_FORM, {siteId: id});
  const count = useSelector(state => selectHeadcounts(state)[id] ?? 0);
  return (
    <RowGroup>
      <ListRow
        icon={retired ? 'map-marker-off-outline' : 'map-marker-outline'}
        tone={retired ? 'slate' : 'blue'}
        label={name}
        detail={t('team.sites.detail', {count, radius: f.distance(radiusM)})}
        {...opener}>
        {retired ? (
          <Chip label={t('team.sites.retired')} style={styles.chip} />
        ) : null}
      </ListRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({chip: {marginTop: 6}});

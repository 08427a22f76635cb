import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import ListRow from '@components/cards/ListRow';
import useAnnouncement from '@hooks/useAnnouncement';
import useTheme from '@hooks/useTheme';
import {selectSites} from '@redux/selectors';

/** The `site` that a Switch's check found, if it has yet, and what moving there from `entry` means. */
export default function SiteFound({site, entry, isOtherSite}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const from = useSelector(selectSites)[entry.siteId];
  const hasMoved = Boolean(site && from) && site.id !== from.id;
  const staying = t(isOtherSite ? 'jobs.switch.notMoved' : 'jobs.switch.here');
  const detail = hasMoved ? t('jobs.switch.moved', {site: from.name}) : staying;
  useAnnouncement(site && `${site.name}. ${detail}`);

  return (
    <Card outlined style={styles.card}>
      <ListRow
        icon={site ? 'map-marker-check-outline' : 'map-marker-outline'}
        tone={hasMoved ? 'blue' : 'slate'}
        label={site?.name ?? t('clock.busy.locating')}
        detail={site ? detail : t('jobs.switch.keepsRunning')}
        right={
          site ? null : (
            <ActivityIndicator aria-hidden color={colors.brandText} />
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: 2}});

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import Notice from '@components/feedback/Notice';
import PlaceMap from '@components/map/PlaceMap';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useTheme from '@hooks/useTheme';
import {useLivePositionsQuery} from '@redux/endpoints/live';
import {selectForeground, selectOffline, selectUsers} from '@redux/selectors';
import {selectOverseenSites} from '@redux/teamSelectors';
import {STATUS_LOOKS} from './statusLooks';

// Changes come by socket. This catches one that was lost on its way.
const RELOAD_MS = 60000;

// Otherwise the socket is closed, and a position would stay on the map after it had gone.
const selectIsLive = state => selectForeground(state) && !selectOffline(state);

/** Sites, and the people among `rows` who are sharing where they are. Without it, the list stands alone. */
export default function LiveMap({site, rows, hidden, fills, onSitePress}) {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const styles = useStyles();
  const offline = useSelector(selectOffline);
  const users = useSelector(selectUsers);
  const openSites = useSelector(selectOverseenSites);
  const [tilesFailed, setTilesFailed] = useState(false);
  const {currentData, isError, refetch} = useLivePositionsQuery(undefined, {
    skip: !useSelector(selectIsLive),
    pollingInterval: RELOAD_MS,
  });

  const sites = site ? [site] : openSites;
  const people = rows
    .filter(({entryId, userId}) => entryId && currentData?.[userId])
    .map(({userId, status}) => ({
      ...currentData[userId],
      id: userId,
      name: users[userId]?.name,
      color: tones[STATUS_LOOKS[status].tone],
      ...(currentData[userId].mocked && {
        color: tones.coral,
        warning: t('team.map.mocked'),
      }),
    }));

  if (hidden || offline || sites.length + people.length === 0) return null;
  if (tilesFailed || isError) {
    const retry = () => (tilesFailed ? setTilesFailed(false) : refetch());
    return (
      <Notice
        tone="slate"
        icon="map-outline"
        text={t('team.map.failed')}
        action={{label: t('common.tryAgain'), onPress: retry}}
      />
    );
  }

  return (
    <Card style={[styles.card, fills && styles.fill]}>
      <PlaceMap
        sites={sites}
        people={people}
        onSitePress={sites.length > 1 ? onSitePress : undefined}
        onFail={() => setTilesFailed(true)}
        style={[styles.map, fills && styles.fill]}
      />
      <Text variant="caption" color="secondary" style={styles.caption}>
        {people.length > 0
          ? t('team.map.sharing', {count: people.length})
          : t('team.map.nobody')}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({space}) => ({
  card: {padding: space.sm},
  fill: {flexGrow: 1},
  map: {minHeight: 180},
  caption: {paddingHorizontal: space.sm, paddingBottom: 2},
}));

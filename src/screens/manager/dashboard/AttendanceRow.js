import {MINUTE_MS, msBetween} from '@punchwell/rules/calendar';
import {distanceM, isOnSite} from '@punchwell/rules/geofence';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Avatar from '@components/badges/Avatar';
import Chip from '@components/badges/Chip';
import Card from '@components/cards/Card';
import Row from '@components/layout/Row';
import NameLine from '@components/text/NameLine';
import Text from '@components/text/Text';
import Ticker from '@components/text/Ticker';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import useOpener from '@hooks/useOpener';
import useWorkName from '@hooks/useWorkName';
import {isForgotten} from '@redux/dashboardSelectors';
import {selectLivePosition} from '@redux/endpoints/live';
import {selectSites, selectUsers} from '@redux/selectors';
import {joinFacts} from '@utils/wording';
import {CONCERN_LOOKS, STATUS_LOOKS} from './statusLooks';

const TICK_MS = 5000;

const minutesSince = (start, now) =>
  Math.max(0, msBetween(start, now)) / MINUTE_MS;

function BreakChip({since, ...look}) {
  const {t} = useTranslation();
  const f = useFormats();
  const length = f.duration(minutesSince(since, useNow(TICK_MS)));
  return <Chip {...look} label={t('team.dashboard.breakFor', {length})} />;
}

function PositionChip({userId, site}) {
  const {t} = useTranslation();
  const f = useFormats();
  const position = useSelector(state => selectLivePosition(state, userId));
  if (position?.mocked) {
    return (
      <Chip
        tone="coral"
        icon="map-marker-question-outline"
        label={t('team.map.mocked')}
      />
    );
  }
  if (!position || isOnSite(position, [site]) !== false) return null;
  const distance = f.distance(distanceM(position, site));
  return (
    <Chip
      tone="yellow"
      icon="map-marker-alert-outline"
      label={t('team.dashboard.offSite', {distance})}
    />
  );
}

function AttendanceRow({
  status,
  userId,
  siteId,
  jobId,
  entryId,
  since,
  breakSince,
  concern,
  lateMin,
}) {
  const {t} = useTranslation();
  const f = useFormats();
  const user = useSelector(state => selectUsers(state)[userId]);
  const site = useSelector(state => selectSites(state)[siteId]);
  const nameOf = useWorkName();
  const look = STATUS_LOOKS[status];

  const day = isForgotten({concern}) ? `${f.dayMonth(since)}, ` : '';
  const when = t(entryId ? 'team.dashboard.in' : 'team.dashboard.due', {
    time: day + f.time(since),
  });
  const opener = useOpener(
    entryId ? ROUTES.ENTRY_DETAIL : ROUTES.PERSON_TIMESHEET,
    entryId ? {entryId} : {userId},
  );

  return (
    <Card {...opener} style={styles.card}>
      <Avatar user={user} />
      <View style={styles.texts}>
        <NameLine user={user}>
          {entryId ? (
            <Ticker variant="strong" stepMs={TICK_MS}>
              {now => f.duration(minutesSince(since, now))}
            </Ticker>
          ) : null}
        </NameLine>
        <Text variant="caption" color="secondary">
          {joinFacts(when, nameOf({jobId, siteId}))}
        </Text>
        {/* Someone simply at work has no chip, so that the others stand out. */}
        <Row wrap gap="xs">
          {breakSince ? <BreakChip {...look} since={breakSince} /> : null}
          {entryId ? null : (
            <Chip {...look} label={t(`team.status.${status}`)} />
          )}
          {lateMin > 0 ? (
            <Chip
              tone="yellow"
              icon="clock-alert-outline"
              label={t('attendance.late', {length: f.duration(lateMin)})}
            />
          ) : null}
          {concern ? (
            <Chip
              {...CONCERN_LOOKS[concern]}
              label={t(`team.concern.${concern}`)}
            />
          ) : null}
          {entryId && site ? (
            <PositionChip userId={userId} site={site} />
          ) : null}
        </Row>
      </View>
    </Card>
  );
}

export default memo(AttendanceRow);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: 12, paddingVertical: 12},
  texts: {flex: 1, gap: 2},
});

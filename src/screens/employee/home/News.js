import {MINUTE_MS} from '@punchwell/rules/calendar';
import {breakLengthMs, elapsedMs} from '@punchwell/rules/workedTime';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import IconButton from '@components/buttons/IconButton';
import Notice from '@components/feedback/Notice';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';
import {selectNews} from '@redux/homeSelectors';

const SEE = {label: 'clock.news.see', route: ROUTES.ENTRY_DETAIL};
const OFFER = {
  icon: 'clock-edit-outline',
  tone: 'yellow',
  link: {label: 'clock.news.correct', route: ROUTES.CORRECTION_REQUEST},
};

const LOOKS = {
  long_entry: OFFER,
  left_site: OFFER,
  long_break: OFFER,
  held: {icon: 'pause', tone: 'yellow', link: SEE},
  face_failed: {icon: 'account-question-outline', tone: 'coral', link: SEE},
  face_missing: {icon: 'camera-off-outline', tone: 'coral', link: SEE},
  ask_rejected: {icon: 'account-clock-outline', tone: 'coral'},
};

function Item({kind, entry, rest, request, now, onDismiss}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const styles = useStyles();
  const {icon, tone, link} = LOOKS[kind];
  const start = entry?.clockIn ?? request.proposedIn;
  const lengthMs = rest ? breakLengthMs(rest) : entry && elapsedMs(entry, now);
  const title = t(`clock.news.${kind}.title`);

  return (
    <View>
      <Notice
        icon={icon}
        tone={tone}
        title={title}
        text={t(`clock.news.${kind}.text`, {
          day: f.dayMonth(start),
          start: f.time(start),
          end: entry?.clockOut && f.time(entry.clockOut),
          length: lengthMs && f.duration(lengthMs / MINUTE_MS),
        })}
        action={
          link && {
            label: t(link.label),
            onPress: () => navigate(link.route, {entryId: entry.id}),
          }
        }
        style={styles.notice}>
        {request?.reason ? (
          <Text variant="note">“{request.reason}”</Text>
        ) : null}
      </Notice>
      <IconButton
        icon="close"
        size={20}
        color="secondary"
        label={t('clock.news.dismiss', {title})}
        onPress={onDismiss}
        style={styles.close}
      />
    </View>
  );
}

/** What has become of recent punches, and offers to put a doubtful time right. */
export default function News({now}) {
  const {punches} = useServices();
  const news = useSelector(state => selectNews(state, now));
  return news.map(({key, ...item}) => (
    <Item
      key={key}
      {...item}
      now={now}
      onDismiss={() => punches.dismissNotice(key)}
    />
  ));
}

const useStyles = makeStyles(({space}) => ({
  notice: {paddingRight: space.touch - space.md},
  close: {position: 'absolute', top: 0, right: 0},
}));

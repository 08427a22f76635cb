import {MINUTE_MS} from '@punchwell/rules/calendar';
import {breakLengthMs} from '@punchwell/rules/workedTime';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';
import {selectNews} from '@redux/newsSelectors';

const SEE = {label: 'clock.news.see', route: ROUTES.ENTRY_DETAIL};
const OFFER = {
  icon: 'clock-edit-outline',
  tone: 'yellow',
  link: {label: 'clock.news.correct', route: ROUTES.CORRECTION_REQUEST},
};

const LOOKS = {
  left_site: {...OFFER, link: {label: OFFER.link.label}},
  long_break: {...OFFER, note: 'clock.news.forgotBreak'},
  proposed: {icon: 'account-clock-outline', tone: 'yellow', link: SEE},
  held: {icon: 'pause', tone: 'yellow', link: SEE},
  face_failed: {icon: 'account-question-outline', tone: 'coral', link: SEE},
  face_missing: {icon: 'camera-off-outline', tone: 'coral', link: SEE},
};

function Item({kind, entry, rest, onSendEnd, onDismiss}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const {icon, tone, link, note} = LOOKS[kind];
  const start = entry.clockIn;
  const title = t(`clock.news.${kind}.title`);

  return (
    <Notice
      icon={icon}
      tone={tone}
      title={title}
      text={t(`clock.news.${kind}.text`, {
        day: f.dayMonth(start),
        start: f.time(start),
        end: entry.clockOut && f.time(entry.clockOut),
        length: rest && f.duration(breakLengthMs(rest) / MINUTE_MS),
      })}
      action={{
        label: t(link.label),
        onPress: () =>
          link.route
            ? navigate(link.route, {entryId: entry.id, note: note && t(note)})
            : onSendEnd(entry),
      }}
      onDismiss={onDismiss}
    />
  );
}

const isNewestOfItsKind = ({kind}, index, news) =>
  news.findIndex(each => each.kind === kind) === index;

/**
 * What has become of recent punches, and offers to put a doubtful time right. After a week with
 * no signal there may be many alike, so each waits until the newer one has gone.
 */
export default function News({now, onSendEnd}) {
  const {punches} = useServices();
  const news = useSelector(state => selectNews(state, now));
  return news
    .filter(isNewestOfItsKind)
    .map(({key, ...item}) => (
      <Item
        key={key}
        {...item}
        onSendEnd={onSendEnd}
        onDismiss={() => punches.dismissNotice(key)}
      />
    ));
}

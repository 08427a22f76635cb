import {HOUR_MS, addMs, msBetween} from '@punchwell/rules/calendar';
import {isLongEntry} from '@punchwell/rules/flags';
import {LOCK_MS} from '@punchwell/rules/lockout';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import Notice from '@components/feedback/Notice';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import {selectAskedClockIn} from '@redux/homeSelectors';
import {
  selectFirstTryAt,
  selectMySites,
  selectNeedsEnrolment,
} from '@redux/punchSelectors';
import AskManagerButton from '../clockIn/AskManagerButton';
import useClockInLock from '../clockIn/useClockInLock';

function LockCard() {
  const {t} = useTranslation();
  const f = useFormats();
  const lockedUntil = useClockInLock();
  const firstTryAt = useSelector(selectFirstTryAt);
  if (!lockedUntil) return null;

  // If the tries were made on another phone, what this one remembers is an older shift's.
  const lockedAt = addMs(lockedUntil, -LOCK_MS);
  const triedHere = firstTryAt && msBetween(firstTryAt, lockedAt) < HOUR_MS;
  return (
    <Card>
      <Text variant="note" center>
        {t('clock.lock.text', {time: f.time(lockedUntil)})}
      </Text>
      <AskManagerButton
        kind="secondary"
        refusal="face_locked"
        at={triedHere ? firstTryAt : lockedAt}
      />
    </Card>
  );
}

/** Whatever stands between the person and a right punch just now. */
export default function Guidance({entry, now}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const needsEnrolment = useSelector(selectNeedsEnrolment);
  const hasSite = useSelector(selectMySites).length > 0;
  const asked = useSelector(selectAskedClockIn);
  const when = at => `${f.relativeDay(at, f.dateOf(now))}, ${f.time(at)}`;

  return (
    <>
      <LockCard />
      {entry && isLongEntry(entry, now) ? (
        <Notice
          tone="yellow"
          title={t('clock.forgot.title')}
          text={t('clock.forgot.text', {day: f.day(entry.clockIn)})}
        />
      ) : null}
      {needsEnrolment ? (
        <Notice
          icon="face-recognition"
          title={t('clock.setup.faceTitle')}
          text={t('clock.setup.faceText')}
          action={{
            label: t('clock.setup.enrol'),
            onPress: () => navigate(ROUTES.FACE_ENROLMENT),
          }}
        />
      ) : null}
      {hasSite || entry ? null : (
        <Notice
          tone="yellow"
          icon="map-marker-question-outline"
          text={t('refusals.no_site')}
        />
      )}
      {asked ? (
        <Notice
          tone="yellow"
          icon="account-clock-outline"
          title={t('clock.ask.pendingTitle')}
          text={t('clock.ask.pendingText', {when: when(asked)})}
        />
      ) : null}
    </>
  );
}

import {SECOND_MS} from '@punchwell/rules/calendar';
import {ENDED_KIOSK_DAYS} from '@punchwell/rules/kiosks';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import FactRow from '@components/cards/FactRow';
import RowGroup from '@components/cards/RowGroup';
import EmptyState from '@components/feedback/EmptyState';
import Notice from '@components/feedback/Notice';
import NotLoaded from '@components/feedback/NotLoaded';
import Screen from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import useFewNames from '@hooks/useFewNames';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {selectTeam} from '@redux/teamSelectors';
import {needsPin} from '../people/personTags';
import EndKioskButton from './EndKioskButton';
import {stateOf} from './kioskLooks';
import KioskRow from './KioskRow';
import PairingCard from './PairingCard';
import useKiosks from './useKiosks';

/** Often enough that the manager sees the tablet pair. */
const EVERY_MS = 3 * SECOND_MS;

function Facts({kiosk: {pairedAt, seenAt, unsent, oldestUnsentAt}}) {
  const {t} = useTranslation();
  const f = useFormats();
  const facts = {
    paired: f.dayMonthTime(pairedAt),
    seen: f.dayMonthTime(seenAt),
    unsent: unsent > 0 && String(unsent),
    oldest: oldestUnsentAt && f.dayMonthTime(oldestUnsentAt),
  };
  return (
    <Card>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <FactRow key={name} label={t(`kiosks.facts.${name}`)} value={value} />
        ))}
    </Card>
  );
}

function WithoutPins({siteId}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const namesOf = useFewNames();
  const people = useSelector(selectTeam)
    .filter(user => needsPin(user) && user.siteIds.includes(siteId))
    .map(({id}) => ({userId: id}));
  return people.length > 0 ? (
    <Notice
      title={t('kiosks.withoutPins.title', {count: people.length})}
      text={t('kiosks.withoutPins.text', {names: namesOf(people)})}
      action={{
        label: t('kiosks.withoutPins.open', {
          name: namesOf(people.slice(0, 1)),
        }),
        onPress: () => navigate(ROUTES.PERSON_FORM, people[0]),
      }}
    />
  ) : null;
}

function Kiosk({kiosk, added}) {
  const {t} = useTranslation();
  const state = stateOf(kiosk, useNow());
  const isLive = state !== 'ended';
  return (
    <>
      <RowGroup>
        <KioskRow kiosk={kiosk} />
      </RowGroup>
      {state === 'unpaired' ? (
        <PairingCard kioskId={kiosk.id} added={added} />
      ) : null}
      {state === 'quiet' ? (
        <Notice tone="yellow" text={t('kiosks.quiet')} />
      ) : null}
      {isLive && kiosk.isAway ? (
        <Notice tone="coral" text={t('kiosks.moved')} />
      ) : null}
      {!isLive && kiosk.seenAt ? (
        <Notice text={t('kiosks.end.queue', {days: ENDED_KIOSK_DAYS})} />
      ) : null}
      {kiosk.seenAt ? <Facts kiosk={kiosk} /> : null}
      {isLive ? <WithoutPins siteId={kiosk.siteId} /> : null}
      {isLive ? <EndKioskButton kiosk={kiosk} /> : null}
    </>
  );
}

/** `added` is the answer to the form that has just made this kiosk, with its code. */
export default function KioskDetailScreen({route}) {
  const {t} = useTranslation();
  const {kioskId, added} = route.params;
  const query = useKiosks({everyMs: EVERY_MS});
  const kiosk = query.data?.find(({id}) => id === kioskId) ?? added;
  const missing = query.data ? (
    <EmptyState picture="search" title={t('refusals.not_found')} />
  ) : (
    <NotLoaded query={query} />
  );
  return (
    <Screen title={t('kiosks.title')} offlineText={t('common.form.offline')}>
      {kiosk ? <Kiosk key={kioskId} kiosk={kiosk} added={added} /> : missing}
    </Screen>
  );
}

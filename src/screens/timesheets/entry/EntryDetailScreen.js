import {withTimeFlags} from '@punchwell/rules/flags';
import {mealChoiceOf} from '@punchwell/rules/meals';
import {addsUp} from '@punchwell/rules/overtime';
import {recordedSum, workedSum} from '@punchwell/rules/workedTime';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Notice from '@components/feedback/Notice';
import NotLoaded from '@components/feedback/NotLoaded';
import Screen from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import useCan from '@hooks/useCan';
import useNow from '@hooks/useNow';
import usePolicy from '@hooks/usePolicy';
import {useServices} from '@providers/RuntimeProvider';
import {selectCanReview} from '@redux/accessSelectors';
import {selectUserId} from '@redux/selectors';
import {isPending} from '@redux/timesheetSelectors';
import RequestActions from '../requests/RequestActions';
import RequestSummary from '../requests/RequestSummary';
import {requestTitle} from '../requests/requestLooks';
import ChecksCard from './ChecksCard';
import ClosedEntryNotice from './ClosedEntryNotice';
import EntryDecisions from './EntryDecisions';
import EntrySummary from './EntrySummary';
import FlagNotices from './FlagNotices';
import HistoryCard from './HistoryCard';
import MealNotice from './MealNotice';
import PartsCard from './PartsCard';
import PunchesCard from './PunchesCard';
import Section from './Section';
import StandingSheet from './StandingSheet';
import SumCard from './SumCard';
import TimesCard from './TimesCard';
import useEntryStory from './useEntryStory';

function Requests({requests}) {
  const {t} = useTranslation();
  return requests.map(request => (
    <Section key={request.id} title={requestTitle(t, request)}>
      <RequestSummary withStatus request={request} />
      <RequestActions request={request} />
    </Section>
  ));
}

function VoidRow({entry}) {
  const {t} = useTranslation();
  const [seen, setSeen] = useState(null);
  return (
    <>
      <RowGroup>
        <ListRow
          danger
          icon="cancel"
          label={t('timesheets.void.row')}
          onPress={() => setSeen(entry)}
        />
      </RowGroup>
      {seen ? (
        <StandingSheet entry={seen} onClose={() => setSeen(null)} />
      ) : null}
    </>
  );
}

function Details({entry, requests, story, now}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {sync} = useServices();
  const isMine = useSelector(selectUserId) === entry.userId;
  const canEdit = useCan('editHours', entry.userId);
  const canReview = useSelector(state => selectCanReview(state, entry.userId));
  const rules = usePolicy(entry.userId, entry.workDate);
  const sum = addsUp(entry) ? recordedSum(entry) : workedSum(entry, rules, now);
  const pending = requests.filter(isPending);

  const footer = canEdit ? (
    <EntryDecisions entry={entry} />
  ) : (
    isMine &&
    pending.every(({kind}) => kind === 'clock_in') && (
      <Button
        label={t('timesheets.ask.correction')}
        onPress={() => navigate(ROUTES.CORRECTION_REQUEST, {entryId: entry.id})}
      />
    )
  );

  return (
    <Screen
      title={t('timesheets.entry.title')}
      onRefresh={sync.now}
      footer={!entry.waiting && footer}>
      <EntrySummary entry={entry} sum={sum} />
      {entry.waiting ? (
        <Notice
          tone="yellow"
          icon="cloud-upload-outline"
          text={t('timesheets.entry.unsent')}
          action={{
            label: t('timesheets.entry.seeUnsent'),
            onPress: () => navigate(ROUTES.WAITING_PUNCHES),
          }}
        />
      ) : null}
      <FlagNotices entry={entry} />
      {mealChoiceOf(entry) ? <MealNotice entry={entry} /> : null}
      {/* A waiting request has this notice above its own buttons. */}
      {pending.length === 0 ? <ClosedEntryNotice entry={entry} /> : null}
      {!canReview && entry.inReview && entry.standing === 'counted' ? (
        <Notice
          text={t(
            isMine && !canEdit
              ? 'timesheets.entry.stillCounts'
              : 'roles.stillCounts',
          )}
        />
      ) : null}
      <Requests requests={pending} />
      <TimesCard entry={entry} rules={rules} now={now} />
      <PartsCard entry={entry} />
      <PunchesCard entry={entry} story={story} />
      <SumCard entry={entry} rules={rules} sum={sum} />
      <ChecksCard entry={entry} />
      <Requests requests={requests.filter(request => !isPending(request))} />
      {entry.onPhoneOnly ? null : <HistoryCard entry={entry} story={story} />}
      {canEdit && entry.standing === 'counted' && !entry.waiting ? (
        <VoidRow entry={entry} />
      ) : null}
    </Screen>
  );
}

export default function EntryDetailScreen({route}) {
  const {t} = useTranslation();
  const now = useNow();
  const {entry, requests, story} = useEntryStory(route.params.entryId);

  return entry ? (
    <Details
      entry={withTimeFlags(entry, now)}
      requests={requests}
      story={story}
      now={now}
    />
  ) : (
    <Screen title={t('timesheets.entry.title')}>
      <NotLoaded query={story} />
    </Screen>
  );
}

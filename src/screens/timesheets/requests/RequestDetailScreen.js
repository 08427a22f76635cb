import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Card from '@components/cards/Card';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import LoadingState from '@components/feedback/LoadingState';
import Screen from '@components/layout/Screen';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';
import {selectSites, selectUsers} from '@redux/selectors';
import {
  entryOfRequest,
  selectEntriesOf,
  selectRequest,
} from '@redux/timesheetSelectors';
import {joinFacts} from '@utils/wording';
import EntryRow from '../entry/EntryRow';
import RequestActions from './RequestActions';
import RequestSummary from './RequestSummary';
import {requestIcon, requestTitle} from './requestLooks';

function Request({request}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {userId, siteId, workDate, to = workDate} = request;
  const person = useSelector(state => selectUsers(state)[userId]);
  const site = useSelector(state => selectSites(state)[siteId]);
  const entry = useSelector(state =>
    entryOfRequest(request, selectEntriesOf(state, userId)),
  );
  return (
    <>
      <Card>
        <ListRow
          icon={requestIcon(request)}
          tone="blue"
          label={to === workDate ? f.fullDate(to) : f.dateRange(workDate, to)}
          detail={joinFacts(f.name(person), site?.name)}
        />
        <RequestSummary withStatus request={request} />
        <RequestActions request={request} />
      </Card>
      {entry ? (
        <RowGroup title={t('timesheets.entry.title')}>
          <EntryRow withHours entry={entry} />
        </RowGroup>
      ) : null}
    </>
  );
}

export default function RequestDetailScreen({route}) {
  const {t} = useTranslation();
  const {sync} = useServices();
  const request = useSelector(state =>
    selectRequest(state, route.params.requestId),
  );
  return (
    <Screen
      title={request ? requestTitle(t, request) : ''}
      onRefresh={sync.now}>
      {request ? <Request request={request} /> : <LoadingState />}
    </Screen>
  );
}

import {proposedTimes} from '@punchwell/rules/corrections';
import {orderProblem, withBreakEnded} from '@punchwell/rules/entryChecks';
import {statusOf} from '@punchwell/rules/leave';
import {isProvisional} from '@punchwell/rules/provisional';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Chip from '@components/badges/Chip';
import FactRow from '@components/cards/FactRow';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import Quote from '@components/text/Quote';
import Text from '@components/text/Text';
import useFormatsOn from '@hooks/useFormatsOn';
import useWorkName from '@hooks/useWorkName';
import {selectUsers} from '@redux/selectors';
import {
  entryOfRequest,
  isLeave,
  isPending,
  selectEntriesOf,
} from '@redux/timesheetSelectors';
import {joinFacts} from '@utils/wording';
import LeaveSummary from '../leave/LeaveSummary';
import PayEffect from '../times/PayEffect';
import MovedSwitchNotice from '../times/MovedSwitchNotice';
import Comparison from './Comparison';
import {statusChip} from './requestLooks';
import Tries from './Tries';

// For a request that lists no tries: what stopped the clock-in, by how its refusal's code begins.
const OBSTACLES = {
  outside: 'away',
  location: 'position',
  weak: 'position',
  face: 'face',
  photo: 'camera',
  camera: 'camera',
  no: 'noSite',
};

/** The times that a pending correction would give. */
export function Proposal({request, brief}) {
  const entries = useSelector(state => selectEntriesOf(state, request.userId));
  const entry = entryOfRequest(request, entries);
  const proposed = withBreakEnded(proposedTimes(entry, request));
  return (
    <>
      <Comparison
        userId={request.userId}
        brief={brief}
        // Nothing of a provisional shift is on the record until it is approved.
        entry={isProvisional(entry) ? null : entry}
        proposed={proposed}
        workDate={request.workDate}
      />
      {entry ? <MovedSwitchNotice entry={entry} times={proposed} /> : null}
      {brief || !proposed.clockOut || orderProblem(proposed) ? null : (
        <PayEffect userId={request.userId} entry={entry} times={proposed} />
      )}
    </>
  );
}

/** The entry may have changed since, so a settled request shows only what it asked for. */
function Asked({request: {workDate, proposedIn, proposedOut, proposedBreaks}}) {
  const {t} = useTranslation();
  const f = useFormatsOn(workDate);
  const asked = {
    clockIn: proposedIn && f.punchTime(proposedIn),
    clockOut: proposedOut && f.punchTime(proposedOut),
    breaks:
      proposedBreaks &&
      (proposedBreaks
        .map(({start, end}) => f.timeRange(start, end))
        .join('\n') ||
        t('timesheets.none')),
  };
  return Object.entries(asked)
    .filter(([, value]) => value)
    .map(([field, value]) => (
      <FactRow key={field} label={t(`timesheets.${field}`)} value={value} />
    ));
}

function Switches({request: {workDate, proposedSwitches}}) {
  const {t} = useTranslation();
  const f = useFormatsOn(workDate);
  const workName = useWorkName();
  return proposedSwitches.map((asked, index) => (
    <FactRow
      key={index}
      label={t(asked.proved ? 'kiosks.switchProved' : 'kiosks.switchAsked', {
        time: f.punchTime(asked.at),
      })}
      value={workName(asked)}
    />
  ));
}

function Status({request}) {
  const {t} = useTranslation();
  const f = useFormatsOn(request.workDate);
  const decider = useSelector(state => selectUsers(state)[request.decidedBy]);
  return (
    <>
      <Row wrap>
        <Chip {...statusChip(t, request)} />
        <Text variant="caption" color="secondary">
          {request.decidedAt
            ? joinFacts(
                decider
                  ? f.name(decider)
                  : f.carriedName(request.decidedByName),
                f.dateTime(request.decidedAt),
              )
            : t('timesheets.request.sent', {
                when: f.dateTime(request.createdAt),
              })}
        </Text>
      </Row>
      <Quote text={request.reason} />
      {statusOf(request) === 'cancelled' ? (
        <Text variant="caption" color="secondary">
          {t('timesheets.request.wasApproved', {
            when: f.dateTime(request.approvedAt),
          })}
        </Text>
      ) : null}
    </>
  );
}

/** What a request asks for and why, and `withStatus`, what became of it. */
export default function RequestSummary({request, withStatus, brief}) {
  const {t} = useTranslation();
  const Times = isPending(request) ? Proposal : Asked;
  const origin =
    request.source === 'punches' && !request.unproved
      ? 'punches'
      : OBSTACLES[request.refusal?.split('_')[0]];
  return (
    <>
      {request.tries ? <Tries request={request} /> : null}
      {origin && !request.tries ? (
        <Text variant="note" color="secondary">
          {t(`timesheets.request.origins.${origin}`)}
        </Text>
      ) : null}
      {isLeave(request) && withStatus ? (
        <LeaveSummary request={request} />
      ) : null}
      {isLeave(request) ? null : <Times request={request} brief={brief} />}
      {request.proposedSwitches ? <Switches request={request} /> : null}
      <Quote text={request.note} />
      {withStatus ? (
        <>
          <Divider />
          <Status request={request} />
        </>
      ) : null}
    </>
  );
}

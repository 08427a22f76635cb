import {needsClockOut} from '@punchwell/rules/corrections';
import {isProvisional} from '@punchwell/rules/provisional';
import {requestWarnings} from '@punchwell/rules/requestWarnings';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ClosedDateNotice from '@components/feedback/ClosedDateNotice';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import ReasonSheet from '@components/sheets/ReasonSheet';
import useAction from '@hooks/useAction';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {selectUsers} from '@redux/selectors';
import {
  isLeave,
  selectEntriesOf,
  selectRequestsOf,
} from '@redux/timesheetSelectors';
import {toast} from '@utils/toast';
import {joinFacts} from '@utils/wording';
import DecisionButtons from '../DecisionButtons';
import HoursSheet from '../leave/HoursSheet';
import {HoursToConfirm} from '../leave/LeaveSummary';
import ClockOutSheet from './ClockOutSheet';
import {requestDates, requestIcon, requestTitle} from './requestLooks';
import {Proposal} from './RequestSummary';
import RequestWarnings from './RequestWarnings';
import useDecide from './useDecide';

// After these the request leaves the screen, and an error shown beside it would go too.
const SETTLED_ALREADY = ['already_decided', 'request_withdrawn'];

// A shift with no end seems long, but its length is unknown until the manager gives one.
const ABOUT_LENGTH = ['over_16h', 'overran'];

export default function RequestDecisions({request, resting}) {
  const {t} = useTranslation();
  const decide = useDecide();
  const f = useFormats();
  const person = useSelector(state => selectUsers(state)[request.userId]);
  const now = useNow();
  const [sheet, setSheet] = useState(null);
  const entries = useSelector(state => selectEntriesOf(state, request.userId));
  const requests = useSelector(state =>
    selectRequestsOf(state, request.userId),
  );
  const needsEnd = needsClockOut(request, entries, now);
  const found = requestWarnings(request, {entries, requests, now});
  const warnings = needsEnd
    ? ['no_end', ...found.filter(name => !ABOUT_LENGTH.includes(name))]
    : found;
  const entry = entries.find(({id}) => id === request.entryId);
  // Leave with no hours pays nothing, so its warning needs no second question.
  const doubts = warnings.filter(name => name !== 'no_hours');
  const question = needsEnd ? 'end' : doubts.length > 0 && 'warnings';
  const subject = joinFacts(
    f.name(person),
    requestTitle(t, request),
    requestDates(f, request),
  );

  async function answer(status, more) {
    try {
      await decide(request, {status, version: entry?.version, ...more});
      toast.success(t(`timesheets.request.${status}`));
    } catch (error) {
      if (!SETTLED_ALREADY.includes(error.code)) {
        throw error;
      }
      toast.error(error);
    }
  }

  const approving = useAction(() => answer('approved'));
  const close = () => setSheet(null);

  return (
    <>
      {isLeave(request) ? (
        <HoursToConfirm request={request} onPress={() => setSheet('hours')} />
      ) : null}
      <RequestWarnings request={request} warnings={warnings} />
      <ClosedDateNotice
        dates={[request.from, request.workDate, entry?.workDate]}
      />
      <DecisionButtons
        resting={resting}
        error={approving.error}
        buttons={[
          {
            label: t('timesheets.actions.reject'),
            onPress: () => setSheet('reject'),
          },
          {
            label: t('timesheets.actions.approve'),
            busy: approving.busy,
            onPress: question ? () => setSheet(question) : approving.run,
          },
        ]}
      />
      <ConfirmSheet
        visible={sheet === 'warnings'}
        onClose={close}
        icon={requestIcon(request)}
        title={t('timesheets.request.approveTitle')}
        text={subject}
        confirmLabel={t('timesheets.request.approveConfirm')}
        onConfirm={() => answer('approved')}>
        <RequestWarnings request={request} warnings={warnings} />
        {isLeave(request) ? null : <Proposal request={request} />}
      </ConfirmSheet>
      <ReasonSheet
        visible={sheet === 'reject'}
        onClose={close}
        optional
        danger
        title={t('timesheets.request.rejectTitle')}
        text={t(
          isProvisional(entry)
            ? 'ask.rejectText'
            : 'timesheets.request.rejectText',
          {name: f.name(person)},
        )}
        confirmLabel={t('timesheets.request.rejectConfirm')}
        onConfirm={reason => answer('rejected', {reason})}
      />
      {sheet === 'hours' ? (
        <HoursSheet
          request={request}
          text={subject}
          onClose={close}
          onConfirm={days => answer('approved', {days})}>
          <RequestWarnings request={request} warnings={doubts} />
        </HoursSheet>
      ) : null}
      {sheet === 'end' ? (
        <ClockOutSheet
          request={request}
          entry={entry}
          onClose={close}
          onConfirm={clockOut => answer('approved', {clockOut})}
        />
      ) : null}
    </>
  );
}

import {statusOf} from '@punchwell/rules/leave';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';
import {selectDecisions} from '@redux/newsSelectors';
import {
  requestDates,
  requestIcon,
  requestTitle,
  statusChip,
} from '@screens/timesheets/requests/requestLooks';
import {joinFacts} from '@utils/wording';

const answerRow = (t, f, request) => ({
  icon: requestIcon(request),
  tone: statusChip(t, request).tone,
  label:
    request.enteredBy && request.status === 'approved'
      ? t('leave.added')
      : t(`clock.decided.${statusOf(request)}`),
  detail: joinFacts(requestTitle(t, request), requestDates(f, request)),
  target: [ROUTES.REQUEST_DETAIL, {requestId: request.id}],
});

function editRow(t, f, entry) {
  const {id, standing, workDate, workedMin} = entry;
  const isVoid = standing === 'void';
  return {
    icon: isVoid ? 'cancel' : 'pencil-outline',
    tone: isVoid ? 'coral' : 'yellow',
    label: isVoid ? t('clock.decided.voided') : t('clock.decided.edited'),
    detail: joinFacts(
      f.day(workDate),
      t('clock.decided.now', {length: f.duration(workedMin)}),
    ),
    ...(!entry.clockOut &&
      !isVoid && {
        label: t('clock.decided.editedRunning'),
        detail: f.timeRange(entry.clockIn, null),
      }),
    target: [ROUTES.ENTRY_DETAIL, {entryId: id}],
  };
}

/** What managers have lately decided about my hours. Each row goes once it is opened. */
export default function Decisions({now}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const {punches} = useServices();
  const decisions = useSelector(state => selectDecisions(state, now));

  const rows = decisions.map(({key, request, entry}) => {
    const {target, ...row} = request
      ? answerRow(t, f, request)
      : editRow(t, f, entry);
    function open() {
      navigate(...target);
      punches.dismissNotice(key);
    }
    return (
      <ListRow key={key} {...row} onPress={open}>
        {request?.reason ? (
          <Text variant="caption">“{request.reason}”</Text>
        ) : null}
      </ListRow>
    );
  });
  return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
}

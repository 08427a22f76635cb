import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Chips from '@components/badges/Chips';
import ListRow from '@components/cards/ListRow';
import {ROUTES} from '@constants/routes';
import useFormatsOn from '@hooks/useFormatsOn';
import {joinFacts} from '@utils/wording';
import {dayLength} from '../leave/leaveLooks';
import {
  requestDates,
  requestIcon,
  requestTitle,
  statusChip,
} from './requestLooks';

/** A request with its dates if `dated`, or else as it stands on one `date`. */
export default function RequestRow({request, dated, date}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {kind, workDate, proposedIn, proposedOut} = request;
  const f = useFormatsOn(workDate);
  const leaveDay = request.days?.find(day => day.date === date);
  return (
    <ListRow
      icon={requestIcon(request)}
      label={requestTitle(t, request)}
      detail={joinFacts(
        dated && requestDates(f, request),
        leaveDay && dayLength(t, f, leaveDay),
        kind === 'missed_shift' && f.timeRange(proposedIn, proposedOut),
        kind === 'clock_in' && f.time(proposedIn),
      )}
      onPress={() => navigate(ROUTES.REQUEST_DETAIL, {requestId: request.id})}>
      <Chips chips={[statusChip(t, request)]} />
    </ListRow>
  );
}

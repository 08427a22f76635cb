import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Chips from '@components/badges/Chips';
import ListRow from '@components/cards/ListRow';
import {ROUTES} from '@constants/routes';
import useFormatsOn from '@hooks/useFormatsOn';
import {joinFacts} from '@utils/wording';
import {REQUEST_ICONS, requestTitle, statusChip} from './requestLooks';

export default function RequestRow({request, dated}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {kind, workDate, proposedIn, proposedOut} = request;
  const f = useFormatsOn(workDate);
  return (
    <ListRow
      icon={REQUEST_ICONS[kind]}
      label={requestTitle(t, request)}
      detail={joinFacts(
        dated && f.day(workDate),
        kind === 'missed_shift' && f.timeRange(proposedIn, proposedOut),
        kind === 'clock_in' && f.time(proposedIn),
      )}
      onPress={() => navigate(ROUTES.REQUEST_DETAIL, {requestId: request.id})}>
      <Chips chips={[statusChip(t, request)]} />
    </ListRow>
  );
}

import {useTranslation} from 'react-i18next';
import ListRow from '@components/cards/ListRow';
import Chips from '../Chips';
import useFormatsOn from '../useFormatsOn';
import {joinFacts} from '../wording';
import {REQUEST_ICONS, requestTitle, statusChip} from './requestLooks';

export default function RequestRow({request, dated, onPress}) {
  const {t} = useTranslation();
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
      onPress={onPress}>
      <Chips chips={[statusChip(t, request)]} />
    </ListRow>
  );
}

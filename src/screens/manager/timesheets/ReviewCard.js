import Card from '@components/cards/Card';
import ErrorNotice from '@components/feedback/ErrorNotice';
import makeStyles from '@hooks/makeStyles';
import EntryDecisions from '@screens/timesheets/entry/EntryDecisions';
import FlagNotices, {FlagChips} from '@screens/timesheets/entry/FlagNotices';
import RequestDecisions from '@screens/timesheets/requests/RequestDecisions';
import RequestSummary from '@screens/timesheets/requests/RequestSummary';
import ReviewHeading from './ReviewHeading';

function Asked({item: {request, entry}, refusal, resting}) {
  return (
    <>
      <RequestSummary brief request={request} />
      {/* Approving settles the entry's flags too. */}
      {entry ? <FlagChips flags={entry.openFlags} /> : null}
      <ErrorNotice error={refusal} />
      <RequestDecisions request={request} resting={resting} />
    </>
  );
}

function Flagged({item: {entry, group}, resting}) {
  const [gravest, ...lesser] = entry.openFlags;
  return group === 'late' ? null : (
    <>
      <FlagNotices entry={entry} flags={[gravest]} />
      <FlagChips flags={lesser} />
      <EntryDecisions entry={entry} resting={resting} />
    </>
  );
}

export default function ReviewCard({ticked, onTick, ...props}) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, ticked && styles.ticked]}>
      <ReviewHeading item={props.item} ticked={ticked} onTick={onTick} />
      {props.item.request ? <Asked {...props} /> : <Flagged {...props} />}
    </Card>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  card: {
    paddingHorizontal: space.card - 2,
    paddingVertical: space.md - 2,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  ticked: {borderColor: colors.brandText},
}));

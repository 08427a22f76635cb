import Card from '@components/cards/Card';
import ErrorNotice from '@components/feedback/ErrorNotice';
import makeStyles from '@hooks/makeStyles';
import ClosedEntryNotice from '@screens/timesheets/entry/ClosedEntryNotice';
import EntryDecisions from '@screens/timesheets/entry/EntryDecisions';
import FlagNotices, {FlagChips} from '@screens/timesheets/entry/FlagNotices';
import RequestDecisions from '@screens/timesheets/requests/RequestDecisions';
import RequestSummary from '@screens/timesheets/requests/RequestSummary';
import EntryGroup from './EntryGroup';
import MissedShifts from './MissedShifts';
import ReviewHeading from './ReviewHeading';

/** "Over 16 hours" already says that a shift is longer than expected. */
function flagsOf(entry) {
  const flags = entry?.openFlags ?? [];
  return flags.includes('over_16h')
    ? flags.filter(flag => flag !== 'overran')
    : flags;
}

function Asked({item: {request, entry, warnings}, refusal, resting}) {
  // The heading of a provisional shift already says "Missed clock-in".
  const said = ['provisional', ...warnings];
  const flags = flagsOf(entry).filter(flag => !said.includes(flag));
  return (
    <>
      <RequestSummary brief request={request} />
      <FlagChips flags={flags} />
      <ErrorNotice error={refusal} />
      <RequestDecisions request={request} resting={resting} />
    </>
  );
}

function Flagged({item: {entry}, resting}) {
  const [gravest, ...lesser] = flagsOf(entry);
  return (
    <>
      <FlagNotices entry={entry} flags={[gravest]} />
      <FlagChips flags={lesser} />
      <ClosedEntryNotice entry={entry} />
      <EntryDecisions entry={entry} resting={resting} />
    </>
  );
}

function Single({ticked, onTick, ...props}) {
  return (
    <>
      <ReviewHeading item={props.item} ticked={ticked} onTick={onTick} />
      {props.item.request ? <Asked {...props} /> : <Flagged {...props} />}
    </>
  );
}

export default function ReviewCard(props) {
  const {item, ticked} = props;
  const styles = useStyles();
  const Group = item.shifts ? MissedShifts : EntryGroup;
  return (
    <Card style={[styles.card, ticked && styles.ticked]}>
      {item.request || item.entry ? (
        <Single {...props} />
      ) : (
        <Group {...props} />
      )}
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

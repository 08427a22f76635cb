import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Avatar from '@components/badges/Avatar';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import ListRow from '@components/cards/ListRow';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Divider from '@components/layout/Divider';
import OptionRow from '@components/sheets/OptionRow';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import {selectSites, selectUsers} from '@redux/selectors';
import EntryDecisions from '@screens/timesheets/entry/EntryDecisions';
import EntryRow from '@screens/timesheets/entry/EntryRow';
import FlagNotices, {FlagChips} from '@screens/timesheets/entry/FlagNotices';
import RequestDecisions from '@screens/timesheets/requests/RequestDecisions';
import RequestDetails from '@screens/timesheets/requests/RequestDetails';
import {requestTitle} from '@screens/timesheets/requests/requestLooks';
import {joinFacts} from '@screens/timesheets/wording';

function Asked({item: {request, entry, userId, workDate}, refusal, resting}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const styles = useStyles();
  return (
    <>
      <RequestDetails request={request} />
      {/* Approving settles the entry's flags too. */}
      {entry ? <FlagChips flags={entry.openFlags} /> : null}
      <ErrorNotice error={refusal} />
      <RequestDecisions request={request} resting={resting} />
      <Button
        kind="link"
        label={
          entry
            ? t('timesheets.review.seeEntry')
            : t('timesheets.review.seeWeek')
        }
        style={styles.link}
        onPress={() =>
          entry
            ? navigate(ROUTES.ENTRY_DETAIL, {entryId: entry.id})
            : navigate(ROUTES.PERSON_TIMESHEET, {userId, date: workDate})
        }
      />
    </>
  );
}

function Flagged({item: {entry, group}, resting}) {
  const styles = useStyles();
  const [gravest, ...lesser] = entry.openFlags;
  return (
    <>
      <Divider />
      <EntryRow withHours inReviewList entry={entry} style={styles.tight} />
      {group === 'late' ? null : (
        <>
          <FlagNotices entry={entry} flags={[gravest]} />
          <FlagChips flags={lesser} />
          <EntryDecisions entry={entry} resting={resting} />
        </>
      )}
    </>
  );
}

export default function ReviewCard({ticked, onTick, ...props}) {
  const {request, userId, workDate, acceptable} = props.item;
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  const person = useSelector(state => selectUsers(state)[userId]);
  const site = useSelector(state => selectSites(state)[request?.siteId]);

  const heading = {
    left: <Avatar user={person} />,
    label: f.name(person),
    detail: joinFacts(
      request && requestTitle(t, request),
      f.day(workDate),
      site?.name,
    ),
    style: styles.tight,
  };

  return (
    <Card style={[styles.card, ticked && styles.ticked]}>
      {acceptable ? (
        <OptionRow
          {...heading}
          role="checkbox"
          checked={ticked}
          onPress={() => onTick(!ticked)}
        />
      ) : (
        <ListRow {...heading} />
      )}
      {request ? <Asked {...props} /> : <Flagged {...props} />}
    </Card>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  card: {padding: space.card - 2, borderWidth: 2, borderColor: colors.clear},
  ticked: {borderColor: colors.brandText},
  tight: {minHeight: space.touch, paddingVertical: 0},
  link: {marginTop: -space.sm, marginBottom: -space.md},
}));

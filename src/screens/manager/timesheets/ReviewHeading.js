import {totalsOf} from '@punchwell/rules/totals';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Touchable from '@components/buttons/Touchable';
import ListRow from '@components/cards/ListRow';
import Icon from '@components/icons/Icon';
import Row from '@components/layout/Row';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useFormatsOn from '@hooks/useFormatsOn';
import {selectOrg, selectSites, selectUsers} from '@redux/selectors';
import {requestTitle} from '@screens/timesheets/requests/requestLooks';
import {joinFacts} from '@utils/wording';

const AMOUNTS = ['worked', 'overtime', 'break'];

/** Whose item it is, with its tick box. It opens the entry, or their week if there is none. */
export default function ReviewHeading({item, ticked, onTick}) {
  const {request, entry, userId, workDate, acceptable} = item;
  const {t} = useTranslation();
  const f = useFormatsOn(workDate);
  const styles = useStyles();
  const {navigate} = useNavigation();
  const name = f.name(useSelector(state => selectUsers(state)[userId]));
  const site = useSelector(
    state => selectSites(state)[(request ?? entry).siteId],
  );

  const what = joinFacts(
    f.day(workDate),
    request
      ? requestTitle(t, request)
      : f.timeRange(entry.clockIn, entry.clockOut),
  );
  const totals = totalsOf(useSelector(selectOrg), request ? [] : [entry]);
  const amountOf = kind =>
    totals[`${kind}Min`] &&
    t(`timesheets.amounts.${kind}`, {length: f.duration(totals[`${kind}Min`])});
  const more = joinFacts(...AMOUNTS.map(amountOf), site?.name);
  const open = () =>
    entry
      ? navigate(ROUTES.ENTRY_DETAIL, {entryId: entry.id})
      : navigate(ROUTES.PERSON_TIMESHEET, {userId, date: workDate});

  return (
    <Row style={styles.row}>
      {acceptable ? (
        <Touchable
          role="checkbox"
          aria-checked={ticked}
          aria-label={`${name}, ${what}`}
          onPress={() => onTick(!ticked)}
          style={styles.tick}>
          <Icon
            name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={ticked ? 'brandText' : 'border'}
          />
        </Touchable>
      ) : null}
      <ListRow
        label={name}
        detail={[what, more].filter(Boolean).join('\n')}
        onPress={open}
        style={styles.texts}
      />
    </Row>
  );
}

const useStyles = makeStyles(({space}) => ({
  row: {gap: 0},
  tick: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: space.touch,
    marginLeft: -space.md,
  },
  texts: {flex: 1, minHeight: space.touch, paddingVertical: 0},
}));

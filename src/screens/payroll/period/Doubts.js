import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Notice from '@components/feedback/Notice';
import OptionsSheet from '@components/sheets/OptionsSheet';
import {ROUTES} from '@constants/routes';
import useFewNames from '@hooks/useFewNames';
import useFormats from '@hooks/useFormats';
import {selectUsers} from '@redux/selectors';
import {joinFacts} from '@utils/wording';
import PayrollIdSheet from '../people/PayrollIdSheet';
import {doubtGroups} from './doubtGroups';

const entry = ({id}) => [ROUTES.ENTRY_DETAIL, {entryId: id}];
const request = ({id}) => [ROUTES.REQUEST_DETAIL, {requestId: id}];
const week = ({userId, date}) => [ROUTES.PERSON_TIMESHEET, {userId, date}];
const pay = ({userId}, {from}) => [ROUTES.PERSON_PAY, {userId, from}];

/** Each kind's icon, and the route on which it is settled. */
const KINDS = {
  disputed: {icon: 'message-alert-outline', route: pay},
  open_entry: {icon: 'timer-sand', route: entry},
  entry_in_review: {icon: 'flag-outline', route: entry},
  pending_correction: {icon: 'clock-edit-outline', route: request},
  pending_leave: {icon: 'calendar-account-outline', route: request},
  leave_after_leaving: {icon: 'account-off-outline', route: request},
  unworked_shift: {icon: 'calendar-remove-outline', route: week},
  lost_in_restore: {icon: 'backup-restore', route: week},
  maybe_paid: {icon: 'backup-restore', route: week},
  old_sick_day: {icon: 'history', route: week},
  no_payroll_id: {icon: 'card-account-details-outline'},
};

/** A row for each kind of doubt. A lone one opens at once, and several open as a list. */
export default function Doubts({period, onFixed}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const users = useSelector(selectUsers);
  const whose = useFewNames();
  const [listed, setListed] = useState(null);
  const [withoutId, setWithoutId] = useState(null);

  const groups = doubtGroups(period);
  const titleOf = doubts =>
    t(`payroll.doubts.${doubts[0].kind}`, {count: doubts.length});
  const dayOf = ({date}) => date && f.day(date);
  const settle = doubt => navigate(...KINDS[doubt.kind].route(doubt, period));

  function open(kind, doubts) {
    if (kind === 'no_payroll_id') setWithoutId(doubts.map(({id}) => id));
    else if (doubts.length === 1) settle(doubts[0]);
    else setListed(doubts);
  }

  return (
    <>
      {period.quietKiosks.map(({id, name, seenAt}) => (
        <Notice
          key={id}
          tone="yellow"
          icon="tablet"
          title={t('kiosks.mayHold.title', {name})}
          text={t('kiosks.mayHold.text', {when: f.dayMonthTime(seenAt)})}
        />
      ))}
      {groups.length > 0 ? (
        <RowGroup title={t('payroll.doubts.title')}>
          {groups.map(([kind, doubts]) => (
            <ListRow
              key={kind}
              icon={KINDS[kind].icon}
              tone="yellow"
              label={titleOf(doubts)}
              detail={joinFacts(
                whose(doubts),
                doubts.length === 1 && dayOf(doubts[0]),
              )}
              onPress={() => open(kind, doubts)}
            />
          ))}
        </RowGroup>
      ) : null}
      {listed ? (
        <OptionsSheet
          visible
          onClose={() => setListed(null)}
          title={titleOf(listed)}
          options={listed.map((doubt, value) => ({
            value,
            label: f.name(users[doubt.userId]),
            detail: doubt.note ?? dayOf(doubt),
          }))}
          onSelect={index => settle(listed[index])}
        />
      ) : null}
      {withoutId ? (
        <PayrollIdSheet
          userIds={withoutId}
          onClose={() => {
            setWithoutId(null);
            onFixed();
          }}
        />
      ) : null}
    </>
  );
}

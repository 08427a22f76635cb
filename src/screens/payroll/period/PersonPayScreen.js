import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import NotLoaded from '@components/feedback/NotLoaded';
import Notice from '@components/feedback/Notice';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import {usePayPeriodQuery} from '@redux/endpoints/payroll';
import {selectUsesPayrollIds} from '@redux/payrollSelectors';
import {selectUsers} from '@redux/selectors';
import {joinFacts} from '@utils/wording';
import {ANSWER_LOOKS} from '../answerLooks';
import JobHours from '../JobHours';
import PayCard from '../PayCard';
import PayrollIdSheet from '../people/PayrollIdSheet';
import useKeptFresh from '../useKeptFresh';
import {causesText, changeText} from '../wording';
import {NO_SHARE, sharesOf} from './shares';

function AdjustmentRow({adjustment}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const {userId, date, hours, causes} = adjustment;
  const reasons = causes.map(({actorName, reason}) =>
    joinFacts(f.carriedName(actorName), reason && `“${reason}”`),
  );

  return (
    <ListRow
      label={changeText(t, f, hours)}
      detail={joinFacts(f.day(date), causesText(t, adjustment))}
      onPress={() => navigate(ROUTES.PERSON_TIMESHEET, {userId, date})}>
      {[...new Set(reasons)].filter(Boolean).map(text => (
        <Text key={text} variant="caption" color="secondary">
          {text}
        </Text>
      ))}
    </ListRow>
  );
}

function Share({period, userId}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const person = useSelector(state => selectUsers(state)[userId]);
  const hasId = useSelector(selectUsesPayrollIds) && !person.erasedAt;
  const [editing, setEditing] = useState(false);
  const {totals, adjustments, difference, answer} =
    sharesOf(period).get(userId) ?? NO_SHARE;

  return (
    <>
      {answer ? (
        <Notice
          {...ANSWER_LOOKS[answer.status]}
          title={t(`payroll.answers.${answer.status}`)}
          text={answer.note && `“${answer.note}”`}>
          <Text variant="caption">{f.dayTime(answer.createdAt)}</Text>
        </Notice>
      ) : null}
      <PayCard
        label={period.closedAt ? t('payroll.closedTotal') : t('payroll.toPay')}
        lines={totals}
        adjustments={adjustments.flatMap(({hours}) => hours)}
        notes={[
          difference.length > 0 &&
            t('payroll.reopened.own', {change: changeText(t, f, difference)}),
        ]}
      />
      <JobHours lines={totals} />
      {adjustments.length > 0 ? (
        <RowGroup title={t('payroll.adjustments')}>
          {adjustments.map(adjustment => (
            <AdjustmentRow key={adjustment.date} adjustment={adjustment} />
          ))}
        </RowGroup>
      ) : null}
      <RowGroup>
        <ListRow
          icon="chart-box-outline"
          label={t('payroll.openTimesheet')}
          onPress={() =>
            navigate(ROUTES.PERSON_TIMESHEET, {userId, date: period.from})
          }
        />
        {hasId ? (
          <ListRow
            icon="card-account-details-outline"
            label={t('payroll.people.payrollId')}
            value={person.payrollId ?? t('payroll.people.noId')}
            onPress={() => setEditing(true)}
          />
        ) : null}
      </RowGroup>
      {editing ? (
        <PayrollIdSheet userIds={[userId]} onClose={() => setEditing(false)} />
      ) : null}
    </>
  );
}

/** What one period pays one person, and why. */
export default function PersonPayScreen({route}) {
  const {from, userId} = route.params;
  const f = useFormats();
  const person = useSelector(state => selectUsers(state)[userId]);
  const query = useKeptFresh(usePayPeriodQuery(from));
  const period = query.currentData;

  return (
    <Screen
      title={f.name(person)}
      subtitle={period && f.dateRange(from, period.to)}
      onRefresh={query.refetch}>
      {period ? (
        <Share period={period} userId={userId} />
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}

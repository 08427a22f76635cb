import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import WeekStepper from '@components/controls/WeekStepper';
import EmptyState from '@components/feedback/EmptyState';
import WeekNotHere from '@components/feedback/WeekNotHere';
import Screen from '@components/layout/Screen';
import OptionsSheet from '@components/sheets/OptionsSheet';
import {ROUTES} from '@constants/routes';
import {useServices} from '@providers/RuntimeProvider';
import {isOnTheClock} from '@punchwell/rules/standing';
import {selectOrg, selectUserId} from '@redux/selectors';
import ExportRow from '../export/ExportRow';
import RequestRow from '../requests/RequestRow';
import ShareCards from '../shares/ShareCards';
import useShares from '../shares/useShares';
import TotalsCard from '../TotalsCard';
import DayCard from './DayCard';
import HoursChart from './HoursChart';
import usePersonWeek from './usePersonWeek';

/** A person's hours, week by week. Each of `additions` is opened with a date in the week shown. */
export default function WeekScreen({
  userId,
  startDate,
  emptyText,
  additions,
  ...screen
}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {sync} = useServices();
  const isMine = useSelector(selectUserId) === userId;
  const {payEvery} = useSelector(selectOrg);
  const [date, setDate] = useState(startDate);
  const [choosing, setChoosing] = useState(false);
  const {week, today, range, entries, days, ...sheet} = usePersonWeek(
    userId,
    date,
  );
  const shares = useShares(entries);

  const {isHere} = range;
  const isCurrent = week.from <= today && today <= week.to;
  const busyDays = days.filter(
    day => day.entries.length + day.requests.length + day.missed.length > 0,
  );

  const add = index => additions[index].open(isCurrent ? today : week.from);
  const openPayslip = () =>
    navigate(ROUTES.PAYSLIP, payEvery ? {} : {dates: week});

  const summary =
    busyDays.length > 0 ? (
      <TotalsCard
        label={t('timesheets.worked')}
        totals={sheet.totals}
        chart={
          sheet.totals.workedMin > 0 && <HoursChart days={days} today={today} />
        }
        notes={[
          entries.some(isOnTheClock) && t('timesheets.week.running'),
          entries.some(entry => entry.waiting) && t('timesheets.week.queued'),
        ]}
      />
    ) : (
      <EmptyState title={t('timesheets.week.empty')} text={emptyText} />
    );

  return (
    <Screen
      {...screen}
      actions={[
        additions.length > 0 && {
          icon: 'plus',
          label: t('common.add'),
          onPress: () => (additions.length > 1 ? setChoosing(true) : add(0)),
        },
      ]}
      top={<WeekStepper {...week} max={sheet.lastDate} onChange={setDate} />}
      onRefresh={sync.now}>
      {isHere ? (
        <>
          {summary}
          {busyDays.map(day => (
            <DayCard key={day.date} day={day} isToday={day.date === today} />
          ))}
          <ShareCards groups={shares} />
          <RowGroup>
            {additions.map(({open, ...row}, index) => (
              <ListRow key={row.label} {...row} onPress={() => add(index)} />
            ))}
            {isMine ? (
              <ListRow
                icon="file-document-check-outline"
                label={t('timesheets.week.payslip')}
                onPress={openPayslip}
              />
            ) : null}
            <ExportRow {...week} userId={userId} />
          </RowGroup>
        </>
      ) : (
        <WeekNotHere range={range} />
      )}
      {isCurrent && sheet.requestsElsewhere.length > 0 ? (
        <RowGroup title={t('timesheets.week.elsewhere')}>
          {sheet.requestsElsewhere.map(request => (
            <RequestRow key={request.id} dated request={request} />
          ))}
        </RowGroup>
      ) : null}
      <OptionsSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('timesheets.ask.title')}
        options={additions.map(({open, ...row}, value) => ({...row, value}))}
        onSelect={add}
      />
    </Screen>
  );
}

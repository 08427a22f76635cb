import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import RowGroup from '@components/cards/RowGroup';
import SearchField from '@components/controls/SearchField';
import EmptyState from '@components/feedback/EmptyState';
import ErrorNotice from '@components/feedback/ErrorNotice';
import NotLoaded from '@components/feedback/NotLoaded';
import Screen from '@components/layout/Screen';
import SectionTitle from '@components/text/SectionTitle';
import useFormats from '@hooks/useFormats';
import usePeople from '@hooks/usePeople';
import useWide from '@hooks/useWide';
import {useServices} from '@providers/RuntimeProvider';
import {usePayPeriodQuery} from '@redux/endpoints/payroll';
import ExportRow from '@screens/timesheets/export/ExportRow';
import {search} from '@utils/search';
import FileRow from '../file/FileRow';
import ShareFile from '../file/ShareFile';
import PeriodStepper from '../PeriodStepper';
import useKeptFresh from '../useKeptFresh';
import ClosePeriod from './ClosePeriod';
import Doubts from './Doubts';
import Obstacle from './Obstacle';
import PeriodSummary from './PeriodSummary';
import PersonPay from './PersonPay';
import Reopenings from './Reopenings';
import ReopenRow from './ReopenRow';
import {sharesOf} from './shares';
import usePayTable from './usePayTable';

const MOST_WITHOUT_SEARCH = 15;

/** One pay period: its totals, what is in doubt, each person's share, and the next thing to do with it. */
export default function PeriodView({frame, periods, shown, onChoose}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {sync} = useServices();
  const {people} = usePeople();
  const query = useKeptFresh(usePayPeriodQuery(shown.from));
  const {currentData: period, error, isFetching, refetch} = query;
  const shares = useMemo(() => period && sharesOf(period), [period]);
  const [words, setWords] = useState('');
  const wide = useWide();
  const table = usePayTable(period, shares);

  const paid = people.filter(({id}) => shares?.has(id));
  const stepper = (
    <PeriodStepper
      periods={periods}
      period={period ?? shown}
      onChange={onChoose}
    />
  );

  const searchField =
    paid.length > MOST_WITHOUT_SEARCH || words ? (
      <SearchField value={words} onChange={setWords} />
    ) : null;
  const top = wide ? (
    <>
      {frame.top}
      {stepper}
      {searchField}
    </>
  ) : (
    frame.top
  );

  if (!period) {
    return (
      <Screen {...frame} broad top={top} offlineText={t('common.form.offline')}>
        {wide ? null : stepper}
        <NotLoaded query={query} />
      </Screen>
    );
  }

  const footer =
    period.status === 'closed' ? (
      <ShareFile from={period.from} />
    ) : (
      <ClosePeriod
        period={period}
        reload={refetch}
        // Once it is closed it is no longer the one due, but its file is still to be shared.
        onStart={() => onChoose(period.from)}
      />
    );

  const summary = (
    <>
      <PeriodSummary period={period} headCount={shares.size} />
      <Doubts period={period} onFixed={refetch} />
      <Reopenings period={period} />
      <RowGroup>
        <FileRow from={period.from} />
        <ExportRow from={period.from} to={period.to} />
        {period.canReopen ? <ReopenRow period={period} /> : null}
      </RowGroup>
    </>
  );

  return (
    <Screen
      {...frame}
      top={top}
      table={table}
      aside={summary}
      onRefresh={() => Promise.all([sync.now(), refetch()])}
      footer={period.blockedBy ? null : footer}
      list={{
        data: search(paid, words, f.name),
        windowSize: 7,
        renderItem: ({item: person}) => (
          <PersonPay
            person={person}
            from={period.from}
            share={shares.get(person.id)}
          />
        ),
        ListEmptyComponent: (
          <EmptyState
            compact
            picture={words ? 'search' : 'clock'}
            title={words ? t('common.noMatches') : t('payroll.noHours')}
          />
        ),
      }}>
      {wide ? null : stepper}
      <ErrorNotice error={!isFetching && error} onRetry={refetch} />
      <Obstacle period={period} onChoose={onChoose} />
      {wide ? null : summary}
      {paid.length > 0 ? (
        <SectionTitle title={t(wide ? 'desk.pay.label' : 'payroll.byPerson')} />
      ) : null}
      {wide ? null : searchField}
    </Screen>
  );
}

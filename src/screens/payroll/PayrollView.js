import {firstOpenDay, openPeriods} from '@punchwell/rules/payPeriods';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import useToday from '@hooks/useToday';
import {usePayPeriodsQuery} from '@redux/endpoints/payroll';
import {selectOrg} from '@redux/selectors';
import NoSchedule from './NoSchedule';
import PeriodView from './period/PeriodView';
import useKeptFresh from './useKeptFresh';

function Periods({frame, org}) {
  const today = useToday();
  const listed = useKeptFresh(usePayPeriodsQuery());
  // A tab stays open for weeks, so a choice lasts only for the day on which it was made.
  const [choice, setChoice] = useState(null);

  const open = openPeriods(org, today);
  const periods = [
    ...(listed.data?.periods ?? []).filter(
      ({from}) => from < firstOpenDay(org),
    ),
    ...open,
  ];
  const chosen =
    choice?.madeOn === today && periods.find(({from}) => from === choice.from);
  const shown = chosen || open[0];

  return (
    <PeriodView
      key={shown.from}
      frame={frame}
      periods={periods}
      shown={shown}
      onChoose={from => setChoice({from, madeOn: today})}
    />
  );
}

/** The pay periods, opening on the next one to close. `frame` is the header of the screen that holds it. */
export default function PayrollView({frame}) {
  const org = useSelector(selectOrg);
  return org.payEvery ? (
    <Periods frame={frame} org={org} />
  ) : (
    <NoSchedule frame={frame} />
  );
}

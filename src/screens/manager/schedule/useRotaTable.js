import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import useFormats from '@hooks/useFormats';
import DayCell from './DayCell';
import {DayHeading} from './DayHeadings';
import {RotaName} from './RotaRow';

const FLUSH = {paddingHorizontal: 0};

/** The team's grid as the `table` of a wide screen. */
export default function useRotaTable(
  {week, scope: {siteId}},
  {rows, headcounts},
) {
  const {t} = useTranslation();
  const f = useFormats();
  const columns = useMemo(
    () => [
      {
        key: 'person',
        title: t('schedule.form.person'),
        width: 170,
        cell: person => <RotaName roomy person={person} week={week} />,
      },
      ...week.dates.map(date => ({
        key: date,
        title: f.longDay(date),
        heading: (
          <DayHeading roomy date={date} headcount={headcounts?.[date]} />
        ),
        width: 92,
        style: FLUSH,
        cell: person => <DayCell roomy {...{person, date, week, siteId}} />,
      })),
    ],
    [t, f, week, siteId, headcounts],
  );
  return {
    label: t('common.tabs.schedule'),
    columns,
    rows,
    fitRows: true,
  };
}

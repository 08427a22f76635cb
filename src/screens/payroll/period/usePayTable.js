import {CODES, PAY_CODES} from '@punchwell/rules/payCodes';
import {filedMinutes} from '@punchwell/rules/periodPay';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import ChipCell from '@components/table/ChipCell';
import {figureColumn} from '@components/table/columns';
import {personColumn} from '@components/table/personColumn';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import useWide from '@hooks/useWide';
import {decimalFigure} from '@utils/wording';
import {shareChips} from '../answerLooks';

const adjustedOf = ({adjustments}) =>
  filedMinutes(
    adjustments.flatMap(({userId, hours}) =>
      hours.map(line => ({userId, ...line})),
    ),
  );

function columnsOf(t, f, period, shares) {
  const hours = ({valueOf, ...column}) =>
    figureColumn({
      ...column,
      sum: valueOf(period),
      valueOf: ({id}) => valueOf(shares.get(id)),
      write: minutes => decimalFigure(f, minutes),
    });
  const isUsed = code =>
    PAY_CODES[code].basic || period.totals.some(line => line.code === code);
  const chipsOf = ({id}) => shareChips(t, shares.get(id));

  return [
    {...personColumn(t, f), total: t('common.table.total')},
    {
      key: 'payrollId',
      title: t('payroll.people.payrollId'),
      optional: 4,
      sortBy: ({payrollId}) => payrollId,
      cell: ({payrollId}) => payrollId,
    },
    ...CODES.filter(isUsed).map(code =>
      hours({
        key: code,
        title: t(`payCodes.${code}`),
        optional: 1,
        valueOf: ({totals}) => filedMinutes(totals, [code]),
      }),
    ),
    hours({
      key: 'total',
      title: t('common.table.total'),
      strong: true,
      valueOf: ({totals}) => filedMinutes(totals),
    }),
    period.adjustments.length > 0 &&
      hours({
        key: 'adjusted',
        title: t('desk.pay.adjusted'),
        least: 116,
        optional: 3,
        valueOf: adjustedOf,
      }),
    {
      key: 'status',
      title: t('common.table.status'),
      width: 150,
      grow: 3,
      optional: 2,
      sortBy: person => chipsOf(person)[0]?.label,
      cell: person => <ChipCell chips={chipsOf(person)} />,
    },
  ].filter(Boolean);
}

/** A period as a table, less its rows: each person's decimal hours by pay code, as payroll takes them. */
export default function usePayTable(period, shares) {
  const {t} = useTranslation();
  const f = useFormats();
  const isNeeded = useWide() && Boolean(period);
  return useMemo(
    () =>
      isNeeded && {
        label: t('desk.pay.label'),
        columns: columnsOf(t, f, period, shares),
        routeOf: ({id}) => [ROUTES.PERSON_PAY, {userId: id, from: period.from}],
      },
    [isNeeded, t, f, period, shares],
  );
}

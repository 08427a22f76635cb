import {totalsOf} from '@punchwell/rules/totals';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ROUTES} from '@constants/routes';
import useFormatsOn from '@hooks/useFormatsOn';
import useOpener from '@hooks/useOpener';
import {selectSites, selectUsers} from '@redux/selectors';
import {
  requestDates,
  requestTitle,
} from '@screens/timesheets/requests/requestLooks';
import {extraTexts} from '@utils/hoursWording';
import {amountsText, joinFacts} from '@utils/wording';
import TickRow from './TickRow';

/** Whose item it is, with its tick box. It opens the entry, or their week if there is none. */
export default function ReviewHeading({item, ticked, onTick}) {
  const {request, entry, userId, workDate, acceptable} = item;
  const {t} = useTranslation();
  const f = useFormatsOn(workDate);
  const name = f.name(useSelector(state => selectUsers(state)[userId]));
  const site = useSelector(
    state => selectSites(state)[(request ?? entry).siteId],
  );

  const what = joinFacts(
    request ? requestDates(f, request) : f.day(workDate),
    request
      ? requestTitle(t, request)
      : f.timeRange(entry.clockIn, entry.clockOut),
  );
  const totals = totalsOf(request ? [] : [entry]);
  const opener = useOpener(
    entry ? ROUTES.ENTRY_DETAIL : ROUTES.PERSON_TIMESHEET,
    entry ? {entryId: entry.id} : {userId, date: workDate},
  );

  return (
    <TickRow
      name={name}
      what={what}
      more={joinFacts(
        amountsText(t, f, totals, ['worked']),
        ...extraTexts(t, f, totals.hours),
        amountsText(t, f, totals, ['break']),
        site?.name,
      )}
      ticked={ticked}
      onTick={acceptable && onTick}
      {...opener}
    />
  );
}

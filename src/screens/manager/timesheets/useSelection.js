import {LIMITS} from '@punchwell/rules/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useAction from '@hooks/useAction';
import useSave from '@hooks/useSave';
import {useMarkAbsentMutation} from '@redux/endpoints/attendance';
import {useAcceptEntriesMutation} from '@redux/endpoints/timesheets';
import useDecide from '@screens/timesheets/requests/useDecide';
import {isRefusal} from '@utils/errors';
import {toast} from '@utils/toast';

const shiftsIn = items => items.flatMap(item => item.shifts ?? []);

/** Ticks review items and accepts them together. An item that changes loses its tick. */
export default function useSelection(items) {
  const {t} = useTranslation();
  const save = useSave();
  const decide = useDecide();
  const [acceptEntries] = useAcceptEntriesMutation();
  const [markAbsent] = useMarkAbsentMutation();
  const [ticks, setTicks] = useState({});
  const [refusals, setRefusals] = useState({});

  const isTicked = item => item.acceptable && Boolean(ticks[item.edition]);
  const ticked = items.filter(isTicked);
  const tick = (some, on) =>
    setTicks(before => ({
      ...before,
      ...Object.fromEntries(some.map(({edition}) => [edition, on])),
    }));

  /** A request that is refused keeps the reason on its card, and doesn't hold up the others. */
  async function approve(item) {
    try {
      await decide(item.request, {status: 'approved', bulk: true});
      return true;
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      setRefusals(before => ({...before, [item.edition]: error}));
      tick([item], false);
      return false;
    }
  }

  const accepting = useAction(async (chosen = ticked) => {
    const entries = chosen.flatMap(item => item.entries ?? []);
    while (entries.length > 0) {
      const batch = entries.splice(0, LIMITS.acceptIds.max);
      await save(
        acceptEntries({
          ids: batch.map(({id}) => id),
          versions: batch.map(({version}) => version),
          bulk: true,
        }),
      );
    }
    const absentIds = shiftsIn(chosen).map(({id}) => id);
    while (absentIds.length > 0) {
      await save(markAbsent({ids: absentIds.splice(0, LIMITS.acceptIds.max)}));
    }
    let refused = 0;
    for (const item of chosen.filter(each => each.request)) {
      refused += (await approve(item)) ? 0 : 1;
    }
    if (refused > 0) {
      toast.error(t('timesheets.review.refused', {count: refused}));
    } else if (chosen.every(item => item.shifts)) {
      toast.success(t('attendance.marked', {count: shiftsIn(chosen).length}));
    } else {
      toast.success(t('timesheets.review.accepted', {count: chosen.length}));
    }
  });

  /** What the button that settles the ticked items says. */
  function label() {
    const number = shiftsIn(ticked).length;
    const accepted = ticked.filter(item => !item.shifts).length;
    if (number === 0)
      return t('timesheets.review.acceptSome', {number: accepted});
    return accepted === 0
      ? t('attendance.markSome', {number})
      : t('attendance.acceptAndMark', {number, accepted});
  }

  return {
    count: ticked.length,
    label: label(),
    isTicked,
    tick,
    accepting,
    refusalOf: item => refusals[item.edition],
  };
}

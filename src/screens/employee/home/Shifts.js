import {addsUp} from '@punchwell/rules/overtime';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import {selectMyEntries} from '@redux/punchSelectors';
import {selectNextShift} from '@redux/scheduleSelectors';
import {selectSites} from '@redux/selectors';
import {joinFacts} from '@utils/wording';

/** The next scheduled shift, and the one being worked or worked last. */
export default function Shifts({entry, now}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const sites = useSelector(selectSites);
  const next = useSelector(state => selectNextShift(state, now));
  const last = useSelector(selectMyEntries).filter(addsUp).pop();
  const worked = entry ?? last;
  const dayOf = when => f.relativeDay(when, f.dateOf(now));

  const scheduled = next && {
    label:
      next.start <= now
        ? t('clock.shifts.now')
        : joinFacts(t('clock.shifts.next'), dayOf(next.start)),
    detail: joinFacts(
      f.timeRange(next.start, next.end),
      sites[next.siteId]?.name,
    ),
    onPress: () => navigate(ROUTES.SCHEDULE),
  };

  return (
    <RowGroup>
      <ListRow
        icon="calendar-clock-outline"
        tone="blue"
        label={t('clock.shifts.next')}
        detail={t('clock.shifts.none')}
        {...scheduled}
      />
      {worked ? (
        <ListRow
          icon="history"
          tone="slate"
          label={joinFacts(
            entry ? t('clock.shifts.current') : t('clock.shifts.last'),
            dayOf(worked.workDate),
          )}
          detail={joinFacts(
            f.timeRange(worked.clockIn, worked.clockOut),
            entry ? sites[entry.siteId]?.name : f.duration(last.workedMin),
          )}
          onPress={() => navigate(ROUTES.ENTRY_DETAIL, {entryId: worked.id})}
        />
      ) : null}
    </RowGroup>
  );
}

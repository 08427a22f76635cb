import {mergeFlags} from '@punchwell/rules/flags';
import {totalsOf} from '@punchwell/rules/totals';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import Divider from '@components/layout/Divider';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import useFormatsOn from '@hooks/useFormatsOn';
import useOpener from '@hooks/useOpener';
import {selectUsers} from '@redux/selectors';
import DecisionButtons from '@screens/timesheets/DecisionButtons';
import {FlagChips} from '@screens/timesheets/entry/FlagNotices';
import {amountsText, joinFacts} from '@utils/wording';
import FoldingGroup from './FoldingGroup';

const titlesOf = (t, flags) =>
  flags.map(flag => t(`timesheets.flags.${flag}.title`));

const offSiteM = entry =>
  Math.max(
    ...['in', 'out'].map(end =>
      entry[`${end}OnSite`] === false ? entry[`${end}DistanceM`] : 0,
    ),
  );

/** Names only the flags that set an entry apart from the others in its group. */
function EntryLine({entry, entries}) {
  const {t} = useTranslation();
  const f = useFormatsOn(entry.workDate);
  const opener = useOpener(ROUTES.ENTRY_DETAIL, {entryId: entry.id});
  const distanceM = offSiteM(entry);
  const ownFlags = entry.openFlags.filter(flag =>
    entries.some(other => !other.openFlags.includes(flag)),
  );
  return (
    <ListRow
      label={f.day(entry.workDate)}
      detail={joinFacts(
        f.timeRange(entry.clockIn, entry.clockOut),
        distanceM &&
          t('timesheets.checks.distance', {distance: f.distance(distanceM)}),
        ...titlesOf(t, ownFlags),
      )}
      value={entry.clockOut && f.duration(entry.workedMin)}
      {...opener}
    />
  );
}

/** Several of one person's entries as one line, which unfolds into a line for each. */
export default function EntryGroup({
  item: {userId, entries, group},
  ticked,
  onTick,
  onAccept,
  resting,
}) {
  const {t} = useTranslation();
  const f = useFormats();
  const person = useSelector(state => selectUsers(state)[userId]);
  const totals = totalsOf(entries);
  const flags = mergeFlags(...entries.map(({openFlags}) => openFlags));
  const isRoutine = group === 'routine';

  return (
    <FoldingGroup
      ticked={ticked}
      onTick={onTick}
      name={f.name(person)}
      what={joinFacts(
        t('timesheets.amounts.shifts', {count: entries.length}),
        f.dateRange(entries[0].workDate, entries.at(-1).workDate),
      )}
      more={joinFacts(
        amountsText(t, f, totals, ['worked']),
        ...titlesOf(t, isRoutine ? flags : []),
      )}
      summary={isRoutine ? null : <FlagChips flags={flags} />}>
      <View>
        {entries.map(entry => (
          <Fragment key={entry.id}>
            <Divider />
            <EntryLine entry={entry} entries={entries} />
          </Fragment>
        ))}
      </View>
      <DecisionButtons
        resting={resting}
        buttons={[
          {
            label: t('timesheets.review.acceptShifts', {
              count: entries.length,
            }),
            onPress: onAccept,
          },
        ]}
      />
    </FoldingGroup>
  );
}

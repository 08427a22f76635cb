import {addsUp} from '@punchwell/rules/overtime';
import {totalsOf} from '@punchwell/rules/totals';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/cards/ListRow';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import useFormatsOn from '@hooks/useFormatsOn';
import useOpener from '@hooks/useOpener';
import useWorkName from '@hooks/useWorkName';
import {joinFacts} from '@utils/wording';
import EntryChips from './EntryChips';

export default function EntryRow({entry, withHours}) {
  const {t} = useTranslation();
  const f = useFormatsOn(entry.workDate);
  const opener = useOpener(ROUTES.ENTRY_DETAIL, {entryId: entry.id});
  const nameOf = useWorkName();
  const {workedMin, breakMin} = totalsOf([entry]);

  return (
    <ListRow
      label={f.timeRange(entry.clockIn, entry.clockOut)}
      detail={joinFacts(
        withHours &&
          addsUp(entry) &&
          t('timesheets.amounts.worked', {length: f.duration(workedMin)}),
        breakMin &&
          t('timesheets.amounts.break', {length: f.duration(breakMin)}),
        !entry.jobId && nameOf(entry),
      )}
      {...opener}>
      {entry.jobId ? <Text variant="caption">{nameOf(entry)}</Text> : null}
      <EntryChips entry={entry} />
    </ListRow>
  );
}

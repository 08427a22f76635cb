import {clockChangeMin} from '@punchwell/rules/localTime';
import {isProvisional} from '@punchwell/rules/provisional';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Chips from '@components/badges/Chips';
import useFormatsOn from '@hooks/useFormatsOn';
import {selectRequestsOf} from '@redux/timesheetSelectors';
import {extraChips} from '@utils/hoursWording';

/** Whatever sets an entry apart from an ordinary finished shift. */
export default function EntryChips({entry}) {
  const {t} = useTranslation();
  const f = useFormatsOn(entry.workDate);
  const asked = useSelector(
    state =>
      selectRequestsOf(state, entry.userId).findLast(
        ({entryId}) => entryId === entry.id,
      )?.status,
  );
  const {clockIn, clockOut, standing} = entry;
  const isCounted = standing === 'counted';
  const provisional = isProvisional(entry);
  const chip = (name, tone) => ({tone, label: t(`timesheets.chips.${name}`)});

  return (
    <Chips
      chips={[
        standing === 'void' && chip('void', 'slate'),
        provisional && {tone: 'yellow', label: t('ask.chip')},
        standing === 'held' && !provisional && chip('held', 'yellow'),
        isCounted && entry.state === 'open' && chip('open', 'blue'),
        isCounted && entry.state === 'onBreak' && chip('onBreak', 'orange'),
        ...extraChips(t, f, entry.hours),
        entry.waiting && chip('unsent', 'yellow'),
        entry.faceResult === 'fail' &&
          chip(
            entry.flags.includes('face_missing') ? 'noSelfie' : 'faceFailed',
            'coral',
          ),
        isCounted && entry.openFlags.length > 0 && chip('inReview', 'yellow'),
        asked === 'pending' && !provisional && chip('asked', 'yellow'),
        asked === 'rejected' && chip('refused', 'coral'),
        entry.editedBy && isCounted && chip('edited', 'slate'),
        clockOut &&
          clockChangeMin(clockIn, clockOut, f.timeZone) &&
          chip('clockChange', 'slate'),
      ]}
    />
  );
}

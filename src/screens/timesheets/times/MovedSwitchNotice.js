import {movedSwitches} from '@punchwell/rules/switches';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import useFormatsOn from '@hooks/useFormatsOn';
import useWorkName from '@hooks/useWorkName';
import {selectEntriesOf} from '@redux/timesheetSelectors';

/** Says so if giving `entry` these `times` only takes time from another part of its shift. */
export default function MovedSwitchNotice({entry, times}) {
  const {t} = useTranslation();
  const f = useFormatsOn(entry.workDate);
  const nameOf = useWorkName();
  const entries = useSelector(state => selectEntriesOf(state, entry.userId));
  const {neighbours} = movedSwitches(entry, {...entry, ...times}, entries);

  return neighbours.map(({entry: part, changes}) => {
    const {clockIn, clockOut} = {...part, ...changes};
    return (
      <Notice
        key={part.id}
        icon="swap-horizontal"
        text={t('jobs.parts.moves', {
          work: nameOf(part),
          times: f.timeRange(clockIn, clockOut),
        })}
      />
    );
  });
}

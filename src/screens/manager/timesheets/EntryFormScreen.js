import {isLongEntry} from '@punchwell/rules/flags';
import {Refusal} from '@punchwell/rules/refusal';
import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import FormScreen from '@components/forms/FormScreen';
import JobField from '@components/inputs/JobField';
import ReasonField from '@components/inputs/ReasonField';
import SwitchField from '@components/inputs/SwitchField';
import useClientId from '@hooks/useClientId';
import useFormats from '@hooks/useFormats';
import useSave from '@hooks/useSave';
import {
  useAddEntryMutation,
  useEditEntryMutation,
} from '@redux/endpoints/timesheets';
import {selectShift} from '@redux/scheduleSelectors';
import {selectUsers} from '@redux/selectors';
import {selectEntry, selectPendingRequestFor} from '@redux/timesheetSelectors';
import SiteField, {useUsualSiteId} from '@screens/timesheets/times/SiteField';
import TimesEditor from '@screens/timesheets/times/TimesEditor';
import {blankTime} from '@screens/timesheets/times/typedTimes';
import useTimes from '@screens/timesheets/times/useTimes';
import {reasonText} from '@utils/schemas';
import {toast} from '@utils/toast';

const USUAL_REASONS = {
  add: ['forgotIn', 'noPhone'],
  close: ['forgotOut', 'noPhone'],
  end: ['forgotOut', 'noPhone'],
  edit: ['forgotIn', 'forgotOut', 'wrongBreak'],
};

function purposeOf(entry) {
  if (!entry) {
    return 'add';
  }
  return entry.clockOut ? 'edit' : 'close';
}

/** Empties a forgotten clock-out, and the end of a break that ran on to it. */
const withoutEnd = ({workDate, clockOut}, {breaks}) => ({
  clockOut: blankTime(workDate),
  breaks: breaks.map(rest =>
    rest.end.recorded === clockOut
      ? {...rest, end: blankTime(workDate), running: true}
      : rest,
  ),
});

function EntryForm({
  entry,
  userId,
  date,
  shift,
  ending,
  reason: firstReason,
  onReload,
}) {
  const {t} = useTranslation();
  const f = useFormats();
  const save = useSave();
  const [clientId] = useClientId();
  const [addEntry] = useAddEntryMutation();
  const [editEntry] = useEditEntryMutation();
  const person = useSelector(state => selectUsers(state)[userId]);
  const pending = useSelector(state => selectPendingRequestFor(state, entry));
  const usualSiteId = useUsualSiteId(userId);
  const purpose = ending ? 'end' : purposeOf(entry);
  const isHeld = entry?.standing === 'held';
  const times = useTimes({
    entry,
    userId,
    date,
    shift,
    // An entry left open clocks its owner in, which makes sense only for a shift under way.
    mayStayOpen: ({clockIn}, now) =>
      purpose === 'close' ||
      Boolean(!ending && clockIn && !isLongEntry({clockIn}, now)),
  });

  async function submit({reason, siteId, jobId, counts, ...typed}) {
    const body = {
      ...times.read(typed).times,
      reason,
      clientId,
      ...(siteId && {siteId}),
      // Left out, the server gives a new entry its likely job.
      ...((entry || jobId) && {jobId}),
    };
    const saved = await save(
      entry
        ? editEntry({
            ...body,
            id: entry.id,
            version: entry.version,
            ...(counts && {standing: 'counted'}),
          })
        : addEntry({...body, id: userId}),
    );
    if (saved.version === entry?.version) {
      throw new Refusal('nothing_changed');
    }
    toast.success(t('timesheets.form.saved'));
  }

  return (
    <FormScreen
      title={t(`timesheets.form.${purpose}`)}
      subtitle={f.name(person)}
      initialValues={{
        ...times.initialValues,
        ...(ending && withoutEnd(entry, times.initialValues)),
        siteId: entry ? entry.siteId : (shift?.siteId ?? usualSiteId),
        jobId: (entry ?? shift)?.jobId ?? null,
        counts: isHeld,
        reason: ending ? t('timesheets.form.reasons.forgotOut') : firstReason,
      }}
      schema={times.schemaWith({reason: reasonText()})}
      onSubmit={submit}>
      {form => (
        <>
          {onReload && !form.isSubmitting ? (
            <Notice
              tone="yellow"
              text={t('timesheets.form.stale')}
              action={{
                label: t('timesheets.form.reload'),
                onPress: () => onReload(form.values.reason),
              }}
            />
          ) : null}
          {pending ? <Notice text={t('timesheets.form.asked')} /> : null}
          <TimesEditor times={times} />
          <SiteField />
          <JobField
            person={person}
            noneLabel={entry ? null : t('jobs.usual')}
          />
          {isHeld ? (
            <SwitchField
              name="counts"
              label={t('timesheets.form.counts')}
              hint={t('timesheets.form.countsHint')}
            />
          ) : null}
          <ReasonField
            label={t('common.reason')}
            hint={t('timesheets.form.reasonHint')}
            usual={USUAL_REASONS[purpose].map(name =>
              t(`timesheets.form.reasons.${name}`),
            )}
          />
        </>
      )}
    </FormScreen>
  );
}

/**
 * Adds an entry, or edits one as it was when the manager opened it, so that nobody's change is
 * overwritten unseen. `ending` asks for the time of a forgotten clock-out. A new entry for a
 * `shiftId` starts out as that shift was scheduled.
 */
export default function EntryFormScreen({route}) {
  const {entryId, userId, date, ending, shiftId} = route.params;
  const shift = useSelector(state => selectShift(state, shiftId));
  const latest = useSelector(state => selectEntry(state, entryId));
  const [draft, setDraft] = useState({entry: latest, ending, reason: ''});
  const isStale = useIsFocused() && latest?.version !== draft.entry?.version;

  return (
    <EntryForm
      key={draft.entry?.version}
      {...draft}
      userId={draft.entry?.userId ?? userId}
      date={date}
      shift={shift}
      onReload={isStale && (reason => setDraft({entry: latest, reason}))}
    />
  );
}

import {workDateOf} from '@punchwell/rules/payRules';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import Notice from '@components/feedback/Notice';
import FormScreen from '@components/forms/FormScreen';
import TextField from '@components/inputs/TextField';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import useClientId from '@hooks/useClientId';
import useConfirmation from '@hooks/useConfirmation';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import useSave from '@hooks/useSave';
import {
  useAddShiftsMutation,
  useSaveShiftMutation,
} from '@redux/endpoints/schedule';
import {selectShift} from '@redux/scheduleSelectors';
import {selectOrg} from '@redux/selectors';
import {toast} from '@utils/toast';
import DeleteShiftSheet from './DeleteShiftSheet';
import ShiftDays from './ShiftDays';
import {ChangedNotice, DraftField, LeaveNotice} from './ShiftNotices';
import ShiftPlace from './ShiftPlace';
import ShiftTimes from './ShiftTimes';
import {
  datesOf,
  editOf,
  newValues,
  oddnessOf,
  shiftSchema,
  shiftsOf,
  valuesOf,
} from './shiftValues';
import {readShift} from './typedShift';
import {weekAround} from './useScheduleWeek';

export default function ShiftFormScreen({navigation, route: {params = {}}}) {
  const {t} = useTranslation();
  const f = useFormats();
  const store = useStore();
  const now = useNow();
  const org = useSelector(selectOrg);
  const today = workDateOf(org, now);
  const save = useSave();
  const [clientId] = useClientId();
  const [saveShift] = useSaveShiftMutation();
  const [addShifts] = useAddShiftsMutation();
  const shift = useSelector(state => selectShift(state, params.shiftId));
  const [opened] = useState(shift);
  const [values] = useState(() =>
    shift
      ? valuesOf(shift, org)
      : newValues(store.getState(), {date: today, ...params}),
  );
  const [question, ask] = useConfirmation();
  const [deleting, setDeleting] = useState(null);
  const [deleted, setDeleted] = useState(false);

  useEffect(() => {
    if (deleted) {
      navigation.goBack();
    }
  }, [deleted, navigation]);

  const confirmDate = (date, oddness) =>
    ask({
      icon: 'calendar-question',
      tone: 'yellow',
      title: t('schedule.form.odd.title', {date: f.fullDate(date)}),
      text: t(`schedule.form.odd.${oddness}`),
      cancelLabel: t('schedule.form.odd.change'),
      confirmLabel: t('schedule.form.odd.confirm'),
    });

  /** Says whether it saved. */
  async function submit(typed) {
    const {date} = typed.times.start;
    const hasMoved = !weekAround(org, values.times.start.date).dates.includes(
      date,
    );
    const oddness = (hasMoved || !opened) && oddnessOf(date, today);
    if (oddness && !(await confirmDate(date, oddness))) return false;

    const shifts = shiftsOf(typed, org, now);
    // A draft that was deleted meanwhile comes back as a draft.
    const draft = opened ? opened.draft : typed.draft;
    await save(
      shift
        ? saveShift(editOf(shift, shifts[0]))
        : addShifts({clientId, shifts: shifts.map(each => ({...each, draft}))}),
    );
    toast.success(
      t(hasMoved ? 'schedule.form.savedFor' : 'schedule.form.saved', {
        count: shifts.length,
        day: f.day(date),
      }),
    );
    return true;
  }

  const deleteAction = {
    icon: 'trash-can-outline',
    label: t('schedule.delete.action'),
    onPress: () => setDeleting(shift),
  };

  function renderFields({values: typed, isSubmitting}) {
    const week = weekAround(org, typed.times.start.date);
    const dates = datesOf(typed, org);
    const isLeaving =
      isSubmitting || deleting || deleted || !navigation.isFocused();
    return (
      <>
        {opened && !isLeaving ? (
          <ChangedNotice opened={opened} shift={shift} />
        ) : null}
        {shift?.draft ? (
          <Notice icon="pencil-outline" text={t('schedule.form.isDraft')} />
        ) : null}
        <ShiftPlace isNew={!opened} hasPickedSite={Boolean(params.siteId)} />
        <LeaveNotice userId={typed.userId} dates={dates} />
        <ShiftTimes meaning={readShift(typed.times, org, now)} />
        {opened ? null : <ShiftDays week={week} dates={dates} />}
        <TextField
          name="note"
          multiline
          label={t('schedule.form.note')}
          placeholder={t('schedule.form.noteExample')}
        />
        {opened ? null : <DraftField week={week} isOn={typed.draft} />}
      </>
    );
  }

  return (
    <>
      <FormScreen
        title={opened ? t('schedule.form.edit') : t('schedule.form.add')}
        actions={shift ? [deleteAction] : []}
        initialValues={values}
        latestValues={shift && valuesOf(shift, org)}
        schema={shiftSchema(org, now, f)}
        guard={!deleted}
        onSubmit={submit}
        onSaved={isSaved => isSaved && navigation.goBack()}>
        {renderFields}
      </FormScreen>
      <ConfirmSheet visible={Boolean(question)} {...question} />
      {deleting ? (
        <DeleteShiftSheet
          shift={deleting}
          onClose={() => setDeleting(null)}
          onDeleted={() => setDeleted(true)}
        />
      ) : null}
    </>
  );
}

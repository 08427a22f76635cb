import {LIMITS} from '@punchwell/rules/limits';
import {workDateOf} from '@punchwell/rules/payRules';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import {object} from 'yup';
import Notice from '@components/feedback/Notice';
import FormScreen from '@components/forms/FormScreen';
import TextField from '@components/inputs/TextField';
import useClientId from '@hooks/useClientId';
import useNow from '@hooks/useNow';
import useSave from '@hooks/useSave';
import {useSaveShiftMutation} from '@redux/endpoints/schedule';
import {selectJobs} from '@redux/jobSelectors';
import {selectShift, selectShiftsOf} from '@redux/scheduleSelectors';
import {selectOrg, selectSites, selectUsers} from '@redux/selectors';
import {changedFields} from '@utils/changedFields';
import {message, optionalText, requiredChoice} from '@utils/schemas';
import {toast} from '@utils/toast';
import DeleteShiftSheet from './DeleteShiftSheet';
import ShiftPlace, {siteFor} from './ShiftPlace';
import ShiftTimes from './ShiftTimes';
import {movedTo, nineToFive, readShift, typedTimesOf} from './typedShift';

/** The `shift` to edit, if any, and the form's first values. A new one repeats the person's last. */
function draftOf(state, {shiftId, userId = null, date}) {
  const org = selectOrg(state);
  const shift = selectShift(state, shiftId);
  if (shift) {
    const {siteId, jobId = null, note} = shift;
    const times = typedTimesOf(shift, org);
    return {
      shift,
      values: {userId: shift.userId, siteId, jobId, note, ...times},
    };
  }
  const last = selectShiftsOf(state, userId).findLast(
    ({start}) => workDateOf(org, start) < date,
  );
  const person = selectUsers(state)[userId];
  const siteId = siteFor(person, selectSites(state), last?.siteId);
  const times = last
    ? movedTo(typedTimesOf(last, org), date)
    : nineToFive(date);
  const lastJob = selectJobs(state)[last?.jobId];
  const jobId = lastJob && !lastJob.retired ? lastJob.id : null;
  return {values: {userId, siteId, jobId, note: last?.note ?? '', ...times}};
}

export default function ShiftFormScreen({navigation, route}) {
  const {t} = useTranslation();
  const store = useStore();
  const now = useNow();
  const org = useSelector(selectOrg);
  const save = useSave();
  const [clientId] = useClientId();
  const [saveShift] = useSaveShiftMutation();
  const [{shift, values}] = useState(() =>
    draftOf(store.getState(), {date: workDateOf(org, now), ...route.params}),
  );
  const exists = useSelector(state => Boolean(selectShift(state, shift?.id)));
  const [confirming, setConfirming] = useState(false);
  const [deleted, setDeleted] = useState(false);

  useEffect(() => {
    if (deleted) {
      navigation.goBack();
    }
  }, [deleted, navigation]);

  const schema = object({
    userId: requiredChoice(),
    siteId: requiredChoice(),
    note: optionalText(LIMITS.note),
  }).test((typed, {createError}) => {
    const {code, field, max} = readShift(typed, org, now).problem ?? {};
    return (
      !code ||
      createError({path: field, message: message(`refusals.${code}`, {max})})
    );
  });

  async function submit(typed) {
    const fields = {...typed, ...readShift(typed, org, now).times};
    await save(
      saveShift(
        exists
          ? {id: shift.id, ...changedFields(shift, fields)}
          : {...fields, clientId},
      ),
    );
    toast.success(t('schedule.form.saved'));
  }

  const deleteAction = {
    icon: 'trash-can-outline',
    label: t('schedule.delete.action'),
    onPress: () => setConfirming(true),
  };

  return (
    <>
      <FormScreen
        title={shift ? t('schedule.form.edit') : t('schedule.form.add')}
        actions={exists ? [deleteAction] : []}
        initialValues={values}
        schema={schema}
        guard={!deleted}
        onSubmit={submit}>
        {form => (
          <>
            {shift && !exists && !confirming && !deleted ? (
              <Notice tone="yellow" text={t('schedule.form.gone')} />
            ) : null}
            <ShiftPlace isNew={!shift} />
            <ShiftTimes meaning={readShift(form.values, org, now)} />
            <TextField
              name="note"
              multiline
              label={t('schedule.form.note')}
              placeholder={t('schedule.form.noteExample')}
            />
          </>
        )}
      </FormScreen>
      {confirming ? (
        <DeleteShiftSheet
          shift={shift}
          onClose={() => setConfirming(false)}
          onDeleted={() => setDeleted(true)}
        />
      ) : null}
    </>
  );
}

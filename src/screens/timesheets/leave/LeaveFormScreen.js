import {datesIn} from '@punchwell/rules/calendar';
import {refuseProblem} from '@punchwell/rules/entryChecks';
import {LEAVE_TYPES, rangeProblem} from '@punchwell/rules/leave';
import {LIMITS} from '@punchwell/rules/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {array, object} from 'yup';
import ClosedDateNotice from '@components/feedback/ClosedDateNotice';
import FormScreen from '@components/forms/FormScreen';
import DateField from '@components/inputs/DateField';
import Field from '@components/inputs/Field';
import FieldRow from '@components/inputs/FieldRow';
import SelectField from '@components/inputs/SelectField';
import TextField from '@components/inputs/TextField';
import useClientId from '@hooks/useClientId';
import useSave from '@hooks/useSave';
import useToday from '@hooks/useToday';
import {useAddLeaveMutation} from '@redux/endpoints/leave';
import {selectLeaveList} from '@redux/leaveSelectors';
import {selectUserId} from '@redux/selectors';
import {message, optionalText} from '@utils/schemas';
import {toast} from '@utils/toast';
import draftOf from './draft';
import LeaveHours from './LeaveHours';
import {LEAVE_ICONS, typeName} from './leaveLooks';
import PeopleField from './PeopleField';
import {hoursOfDay, hoursOn} from './typedHours';
import useLeaveRecords from './useLeaveRecords';

// Only the inputs that the chosen dates show are checked.
const schema = object({
  userIds: array().min(1, message('leave.form.choosePeople')),
  each: hoursOfDay().when(['from', 'to'], ([from, to], each) =>
    from === to ? optionalText(LIMITS.note) : each,
  ),
  hours: object().when(['from', 'to'], ([from, to]) =>
    hoursOn(rangeProblem({from, to}, from) ? [] : datesIn({from, to})),
  ),
  note: optionalText(LIMITS.note),
});

function Dates({form: {values, setFieldValue, setStatus}, problem}) {
  const {t} = useTranslation();

  // One date stays one date, with any hours typed for it, and a range never runs backwards.
  function followStart(from) {
    const isOneDay = values.to === values.from;
    if (isOneDay) setFieldValue('hours', {[from]: values.hours[values.from]});
    if (isOneDay || values.to < from) setFieldValue('to', from);
  }

  function setEnd(to) {
    setFieldValue('to', to);
    setStatus(undefined);
  }

  return (
    <Field error={problem && t(`refusals.${problem.code}`, problem)}>
      <FieldRow>
        <DateField
          short
          name="from"
          label={t('leave.form.from')}
          onChange={followStart}
        />
        <DateField
          short
          label={t('leave.form.to')}
          value={values.to}
          invalid={Boolean(problem)}
          onChange={setEnd}
        />
      </FieldRow>
    </Field>
  );
}

/** Asks for one's own leave or, given `userIds` to start from, enters other people's. */
export default function LeaveFormScreen({route}) {
  const {t} = useTranslation();
  const today = useToday();
  const {type = 'sick', date = today, userIds: others} = route.params ?? {};
  const myId = useSelector(selectUserId);
  const save = useSave();
  const [clientId] = useClientId();
  const [addLeave] = useAddLeaveMutation();
  const [userIds, setUserIds] = useState(others ?? [myId]);
  // If a save's answer is lost, its days still arrive by sync, and mustn't pass for other leave.
  const [idsBefore, setIdsBefore] = useState(null);
  const allLeave = useSelector(selectLeaveList);
  const records = useLeaveRecords(
    userIds,
    ({id}) => idsBefore?.has(id) ?? true,
  );
  const purpose = others ? 'enter' : 'ask';

  async function submit(values) {
    refuseProblem(rangeProblem(values, today));
    const {plans, hours} = draftOf(values, records);
    const {from, to, note} = values;
    setIdsBefore(idsBefore ?? new Set(allLeave.map(({id}) => id)));
    await save(
      addLeave({
        type: values.type,
        from,
        to,
        ...hours,
        ...(others && {userIds: plans.map(({userId}) => userId)}),
        note,
        clientId,
      }),
    );
    toast.success(
      plans.length < records.length
        ? t('leave.enter.doneForSome', {
            number: plans.length,
            of: records.length,
          })
        : t(`leave.${purpose}.done`),
    );
  }

  return (
    <FormScreen
      title={t(`leave.${purpose}.title`)}
      submitLabel={t(`leave.${purpose}.send`)}
      initialValues={{
        userIds: others ?? [myId],
        type,
        from: date,
        to: date,
        partDay: null,
        each: '',
        hours: {},
        note: '',
      }}
      schema={schema}
      onSubmit={submit}>
      {form => {
        const problem = rangeProblem(form.values, today);
        const isHoliday = form.values.type === 'holiday';
        return (
          <>
            {others ? <PeopleField onChange={setUserIds} /> : null}
            <SelectField
              name="type"
              label={t('leave.form.type')}
              hint={isHoliday ? t('leave.form.holidayHint') : null}
              options={LEAVE_TYPES.map(value => ({
                value,
                icon: LEAVE_ICONS[value],
                label: typeName(t, value),
              }))}
            />
            <Dates form={form} problem={problem} />
            {problem || records.length === 0 ? null : (
              <LeaveHours records={records} />
            )}
            <ClosedDateNotice dates={[form.values.from]} />
            <TextField
              name="note"
              multiline
              label={t('timesheets.ask.optionalNote')}
              hint={t(`leave.${purpose}.noteHint`)}
            />
          </>
        );
      }}
    </FormScreen>
  );
}

import {LIMITS} from '@punchwell/rules/limits';
import {payrollNames} from '@punchwell/rules/names';
import {PAYROLL_FORMATS} from '@punchwell/rules/payrollFormats';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import FieldRow from '@components/inputs/FieldRow';
import TextField from '@components/inputs/TextField';
import FormSheet from '@components/sheets/FormSheet';
import Text from '@components/text/Text';
import useCan from '@hooks/useCan';
import useForm from '@hooks/useForm';
import useFormats from '@hooks/useFormats';
import {useSavePersonMutation} from '@redux/endpoints/team';
import {selectOrg, selectUsers} from '@redux/selectors';
import {changedFields} from '@utils/changedFields';
import {message, optionalText} from '@utils/schemas';
import {joinFacts} from '@utils/wording';
import PayrollIdField from './PayrollIdField';

const valuesOf = person => ({
  payrollId: person.payrollId ?? '',
  ...payrollNames(person),
});

const schemaFor = ({vendor, idPattern = /./} = {}) =>
  object({
    payrollId: optionalText(LIMITS.payrollId).matches(idPattern, {
      excludeEmptyString: true,
      message: message('payroll.people.wrongId', {vendor}),
    }),
    firstName: optionalText(LIMITS.name),
    lastName: optionalText(LIMITS.name),
  });

/** How payroll knows each of `userIds`, one person after another. Only a manager may change names. */
export default function PayrollIdSheet({userIds, format, onClose}) {
  const {t} = useTranslation();
  const f = useFormats();
  const users = useSelector(selectUsers);
  const usual = useSelector(state => selectOrg(state).payrollFormat);
  const setsNames = useCan('managePeople');
  const [savePerson] = useSavePersonMutation();
  const [index, setIndex] = useState(0);
  const [person, next] = userIds.slice(index, index + 2).map(id => users[id]);
  const [initialValues] = useState(() => valuesOf(person));

  const form = useForm({
    initialValues,
    schema: schemaFor(PAYROLL_FORMATS[format ?? usual]),
    async onSubmit(values) {
      const changes = changedFields(form.initialValues, values);
      if (Object.keys(changes).length > 0) {
        await savePerson({id: person.id, ...changes}).unwrap();
      }
      if (next) {
        setIndex(index + 1);
        form.resetForm({values: valuesOf(next)});
        form.fields.get('payrollId')?.current.focus();
      } else {
        onClose();
      }
    },
  });

  return (
    <FormSheet
      form={form}
      title={f.name(person)}
      confirmLabel={next ? t('payroll.people.next') : t('common.save')}
      onClose={onClose}>
      <Text variant="note" color="secondary">
        {joinFacts(
          userIds.length > 1 &&
            t('payroll.people.place', {number: index + 1, of: userIds.length}),
          person.email,
        )}
      </Text>
      <PayrollIdField onSubmitEditing={form.submit} />
      {setsNames ? (
        <FieldRow>
          {['firstName', 'lastName'].map(name => (
            <TextField
              key={name}
              name={name}
              label={t(`payroll.people.${name}`)}
              autoCapitalize="words"
              autoCorrect={false}
            />
          ))}
        </FieldRow>
      ) : null}
    </FormSheet>
  );
}

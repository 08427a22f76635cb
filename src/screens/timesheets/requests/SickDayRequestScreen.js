import {LIMITS} from '@punchwell/rules/limits';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import FormScreen from '@components/forms/FormScreen';
import DateField from '@components/inputs/DateField';
import TextField from '@components/inputs/TextField';
import Text from '@components/text/Text';
import useClientId from '@hooks/useClientId';
import useSave from '@hooks/useSave';
import useToday from '@hooks/useToday';
import {useAskSickDayMutation} from '@redux/endpoints/timesheets';
import {optionalText, requiredChoice} from '@utils/schemas';
import {toast} from '@utils/toast';

const schema = object({
  date: requiredChoice(),
  note: optionalText(LIMITS.note),
});

export default function SickDayRequestScreen({route}) {
  const {t} = useTranslation();
  const today = useToday();
  const save = useSave();
  const [clientId] = useClientId();
  const [askSickDay] = useAskSickDayMutation();

  return (
    <FormScreen
      title={t('timesheets.ask.sickDay')}
      submitLabel={t('timesheets.ask.send')}
      initialValues={{date: route.params?.date ?? today, note: ''}}
      schema={schema}
      onSubmit={async values => {
        await save(askSickDay({...values, clientId}));
        toast.success(t('timesheets.ask.sent'));
      }}>
      <Text color="secondary">{t('timesheets.ask.sickDayIntro')}</Text>
      <DateField name="date" label={t('timesheets.date')} />
      <TextField
        name="note"
        multiline
        label={t('timesheets.ask.optionalNote')}
        hint={t('timesheets.ask.sickDayHint')}
      />
    </FormScreen>
  );
}

import {instantsAt} from '@punchwell/rules/localTime';
import {Refusal} from '@punchwell/rules/refusal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {object, string} from 'yup';
import DateField from '@components/inputs/DateField';
import FieldRow from '@components/inputs/FieldRow';
import TimeField from '@components/inputs/TimeField';
import FormSheet from '@components/sheets/FormSheet';
import Text from '@components/text/Text';
import useForm from '@hooks/useForm';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';
import ChoiceCard from '@screens/employee/home/ChoiceCard';

function LeftAtSheet({since, intro, onAnswer, onClose}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {time: clock} = useServices();
  const form = useForm({
    initialValues: {date: f.dateOf(since), time: ''},
    schema: object({time: string().required(t('common.form.required'))}),
    onSubmit({date, time}) {
      const leftAt = instantsAt(date, time, f.timeZone).find(at => at > since);
      if (!leftAt) throw new Refusal('out_before_in', {field: 'time'});
      if (leftAt > clock.now())
        throw new Refusal('time_in_future', {field: 'time'});
      onAnswer(leftAt);
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('clock.left.title')}
      confirmLabel={t('common.continue')}
      onClose={onClose}>
      <Text color="secondary">{intro}</Text>
      <FieldRow>
        <DateField short name="date" label={t('kiosk.left.date')} />
        <TimeField name="time" label={t('kiosk.left.time')} startAt="17:00" />
      </FieldRow>
    </FormSheet>
  );
}

/** Asks when they left the shift that has run on `since` its clock-in. */
export default function LeftAtQuestion({since, onAnswer, onStillWorking}) {
  const {t} = useTranslation();
  const f = useFormats();
  const [isOpen, setIsOpen] = useState(false);
  const intro = t('clock.left.intro', {day: f.day(since), time: f.time(since)});
  return (
    <View style={styles.wide}>
      <ChoiceCard
        large
        icon="timer-alert-outline"
        tone="yellow"
        title={t('clock.left.title')}
        text={intro}
        main={{label: t('clock.news.correct'), onPress: () => setIsOpen(true)}}
        others={[
          {label: t('clock.left.stillWorking'), onPress: onStillWorking},
        ]}
      />
      {isOpen ? (
        <LeftAtSheet
          {...{since, intro, onAnswer}}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({wide: {alignSelf: 'stretch'}});

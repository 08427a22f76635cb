import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import DateField from '@components/inputs/DateField';
import Field from '@components/inputs/Field';
import TimeField from '@components/inputs/TimeField';
import Row from '@components/layout/Row';
import useFormField from '@hooks/useFormField';
import TurnChoice from './TurnChoice';

/** The date and time of a clock-in or clock-out, or of whatever `labels` name. */
export default function PunchField({
  name,
  labels,
  point,
  hint,
  onChange,
  ...timeField
}) {
  const {t} = useTranslation();
  const {value, error} = useFormField({name});
  const change = parts => onChange({...value, ...parts, turn: null});

  return (
    <Field
      label={labels?.field ?? t(`timesheets.${name}`)}
      hint={hint}
      error={error}>
      <Row style={styles.row}>
        <DateField
          short
          spokenLabel={labels?.date ?? t(`timesheets.times.${name}Date`)}
          value={value.date}
          onChange={date => change({date})}
          style={styles.half}
        />
        <TimeField
          {...timeField}
          spokenLabel={labels?.time ?? t(`timesheets.times.${name}Time`)}
          placeholder={t('timesheets.times.time')}
          invalid={Boolean(error)}
          value={value.time}
          onChange={time => change({time})}
          style={styles.half}
        />
      </Row>
      <TurnChoice typed={value} point={point} onChange={onChange} />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  half: {flex: 1},
});

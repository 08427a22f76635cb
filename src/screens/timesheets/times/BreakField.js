import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import Field from '@components/inputs/Field';
import FieldRow from '@components/inputs/FieldRow';
import TimeField from '@components/inputs/TimeField';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import useFormField from '@hooks/useFormField';
import {joinFacts} from '@utils/wording';
import TurnChoice from './TurnChoice';

const ENDS = ['start', 'end'];

export default function BreakField({
  index,
  points,
  clockIn,
  onChange,
  onRemove,
}) {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  const {ref, value, error} = useFormField({name: `breaks.${index}`});
  const number = index + 1;
  const change = (end, typed) => onChange({...value, [end]: typed});

  return (
    <Field ref={ref} error={error}>
      <Row spread>
        <Text variant="label" style={styles.label}>
          {joinFacts(
            t('timesheets.times.break', {number}),
            points.start.date !== clockIn.date && f.day(points.start.date),
          )}
        </Text>
        <Button
          kind="dangerLink"
          label={t('common.remove')}
          aria-label={t('timesheets.times.removeBreak', {number})}
          onPress={onRemove}
          style={styles.remove}
        />
      </Row>
      <FieldRow>
        {ENDS.map(end => (
          <TimeField
            key={end}
            spokenLabel={t(`timesheets.times.${end}OfBreak`, {number})}
            placeholder={t(`timesheets.times.${end}`)}
            startAt={value.start.time || clockIn.time || undefined}
            invalid={Boolean(error)}
            value={value[end].time}
            onChange={time => change(end, {...value[end], time, turn: null})}
          />
        ))}
      </FieldRow>
      {ENDS.map(end => (
        <TurnChoice
          key={end}
          typed={value[end]}
          point={points[end]}
          onChange={typed => change(end, typed)}
        />
      ))}
    </Field>
  );
}

const useStyles = makeStyles(({space}) => ({
  label: {flex: 1},
  remove: {marginVertical: -space.sm, marginRight: -space.sm},
}));

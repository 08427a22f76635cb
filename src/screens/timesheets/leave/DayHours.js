import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import ListRow from '@components/cards/ListRow';
import Field from '@components/inputs/Field';
import Input from '@components/inputs/Input';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import useFormField from '@hooks/useFormField';
import {hoursLabel} from './leaveLooks';
import {hoursText} from './typedHours';

const INPUT_WIDTH = 96;

/** A date's input shows its planned `minutes` until something is typed over them. */
function useHoursInput({date, minutes}) {
  const f = useFormats();
  const {ref, value, error, setValue} = useFormField({name: `hours.${date}`});
  return {
    error,
    input: {
      ref,
      unit: 'h',
      keyboardType: 'decimal-pad',
      selectTextOnFocus: true,
      value: value ?? hoursText(f, minutes),
      onChangeText: setValue,
      invalid: Boolean(error),
    },
  };
}

function OnlyDay({day, label, placeholder}) {
  const {error, input} = useHoursInput(day);
  return (
    <Field label={label} hint={day.facts} error={error}>
      <Input aria-label={label} placeholder={placeholder} {...input} />
    </Field>
  );
}

function DayRow({day, label, placeholder}) {
  const f = useFormats();
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const {error, input} = useHoursInput(day);
  const name = f.day(day.date);
  return (
    <Field error={error} style={styles.day}>
      <ListRow
        label={name}
        detail={day.facts}
        style={styles.row}
        right={
          <View style={{width: INPUT_WIDTH * Math.sqrt(fontScale)}}>
            <Input
              aria-label={`${label}, ${name}`}
              placeholder={placeholder}
              {...input}
            />
          </View>
        }
      />
    </Field>
  );
}

/**
 * A form's `hours`, with an input for each of `days`: `{date, minutes, facts}`. An empty one is no
 * hours or, `forSeveral` people, each one's scheduled hours.
 */
export default function DayHours({type, days, forSeveral}) {
  const {t} = useTranslation();
  const label = hoursLabel(t, type);
  if (days.length === 1) {
    const placeholder = forSeveral ? t('leave.form.asScheduled') : '0';
    return <OnlyDay day={days[0]} label={label} placeholder={placeholder} />;
  }
  return (
    <View>
      {days.map(day => (
        <DayRow
          key={day.date}
          day={day}
          label={label}
          placeholder={forSeveral ? '–' : '0'}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  day: {gap: 0, borderBottomWidth: 1, borderBottomColor: colors.divider},
  row: {paddingVertical: 6},
}));

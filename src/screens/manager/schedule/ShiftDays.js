import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import Field from '@components/inputs/Field';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import useFormField from '@hooks/useFormField';
import GridText from './GridText';

/** The form's `days`: the other days of the `week`, by their place in it, that get the same shift. */
export default function ShiftDays({week, dates}) {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  const own = useFormikContext().values.times.start.date;
  const {ref, value, error, setValue} = useFormField({name: 'days'});
  const label = t('schedule.form.days');

  return (
    <Field
      ref={ref}
      label={label}
      error={error}
      hint={
        dates.length > 1 && t('schedule.form.dayCount', {count: dates.length})
      }>
      <View role="group" aria-label={label} style={styles.row}>
        {week.dates.map((date, place) => {
          const checked = dates.includes(date);
          const color = checked ? 'onBrand' : 'text';
          return (
            <Touchable
              key={date}
              role="checkbox"
              aria-label={f.longDay(date)}
              aria-checked={checked}
              disabled={date === own}
              onPress={() =>
                setValue(
                  checked
                    ? value.filter(each => each !== place)
                    : [...value, place],
                )
              }
              style={[styles.day, checked && styles.checked]}>
              <GridText variant="small" color={color}>
                {f.weekday(date)}
              </GridText>
              <GridText variant="strong" color={color}>
                {Number(date.slice(-2))}
              </GridText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  row: {flexDirection: 'row', gap: 2},
  day: {
    flex: 1,
    justifyContent: 'center',
    minHeight: space.touch,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  checked: {borderColor: colors.brand, backgroundColor: colors.brand},
}));

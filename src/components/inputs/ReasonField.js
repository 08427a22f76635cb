import {useFormikContext} from 'formik';
import {StyleSheet, View} from 'react-native';
import Pill from '@components/buttons/Pill';
import TextField from './TextField';

/** A form's `reason`, with the `usual` ones a tap away. */
export default function ReasonField({usual = [], ...field}) {
  const {values, setFieldValue, setFieldError} = useFormikContext();

  function choose(reason) {
    setFieldValue('reason', reason);
    setFieldError('reason', undefined);
  }

  return (
    <View>
      <TextField name="reason" multiline {...field} />
      {values.reason.trim() ? null : (
        <View style={styles.pills}>
          {usual.map(reason => (
            <Pill key={reason} label={reason} onPress={() => choose(reason)} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});

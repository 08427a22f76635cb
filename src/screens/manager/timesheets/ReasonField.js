import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import TextField from '@components/inputs/TextField';
import Pill from './Pill';

const USUAL_REASONS = {
  add: ['forgotIn', 'noPhone'],
  close: ['forgotOut', 'noPhone'],
  edit: ['forgotIn', 'forgotOut', 'wrongBreak'],
};

/** The reason for a change, with the usual ones a tap away. */
export default function ReasonField({purpose}) {
  const {t} = useTranslation();
  const {values, setFieldValue, setFieldError} = useFormikContext();
  const reasons = USUAL_REASONS[purpose].map(name =>
    t(`timesheets.form.reasons.${name}`),
  );

  function choose(reason) {
    setFieldValue('reason', reason);
    setFieldError('reason', undefined);
  }

  return (
    <View>
      <TextField
        name="reason"
        multiline
        label={t('common.reason')}
        hint={t('timesheets.form.reasonHint')}
      />
      {values.reason.trim() ? null : (
        <View style={styles.pills}>
          {reasons.map(reason => (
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

import {View} from 'react-native';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

/** A label above a control, and its error or hint below. */
export default function Field({label, hint, error, style, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="note" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(() => ({field: {gap: 6}}));

import {useContext, useImperativeHandle, useRef} from 'react';
import {Keyboard, View} from 'react-native';
import {RevealContext} from '@components/layout/Scroller';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

/** A label above a control, and its error or hint below. `ref.focus()` brings it into view. */
export default function Field({ref, label, hint, error, style, children}) {
  const styles = useStyles();
  const reveal = useContext(RevealContext);
  const view = useRef(null);
  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      reveal(view.current);
    },
  }));

  return (
    <View ref={view} style={[styles.field, style]}>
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

import {useContext, useImperativeHandle, useRef} from 'react';
import {Keyboard, View} from 'react-native';
import {RevealContext} from '@components/layout/Scroller';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

/** A label above a control, and its error or hint below. `ref.reveal()` brings it into view, and `ref.focus()` also puts the keyboard away. */
export default function Field({ref, label, hint, error, style, children}) {
  const styles = useStyles();
  const reveal = useContext(RevealContext);
  const view = useRef(null);
  // A form points to a field before its error is drawn, which may then fall under the footer.
  const awaitsError = useRef(false);
  function show() {
    awaitsError.current = !error;
    reveal(view.current);
  }
  useImperativeHandle(ref, () => ({
    reveal: show,
    focus() {
      Keyboard.dismiss();
      show();
    },
  }));

  return (
    <View ref={view} style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text
          role="alert"
          variant="note"
          color="error"
          onLayout={() => awaitsError.current && show()}>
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

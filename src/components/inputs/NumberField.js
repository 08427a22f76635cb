import {Platform} from 'react-native';
import TextField from './TextField';

// The number pads of iOS have no minus sign.
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

/** Keeps the text as it is typed. The `numberIn` schema reads it, decimal comma included. */
export default function NumberField({integer, signed, ...props}) {
  const keypad = integer ? 'number-pad' : 'decimal-pad';
  return (
    <TextField
      keyboardType={signed ? SIGNED_KEYPAD : keypad}
      autoCorrect={false}
      {...props}
    />
  );
}

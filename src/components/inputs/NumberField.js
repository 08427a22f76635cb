import TextField from './TextField';

/** Keeps the text as it is typed. The `numberIn` schema reads it, decimal comma included. */
export default function NumberField({integer, ...props}) {
  return (
    <TextField
      keyboardType={integer ? 'number-pad' : 'decimal-pad'}
      autoCorrect={false}
      {...props}
    />
  );
}

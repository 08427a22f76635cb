/** The browser's own date or time input, whose values are wall-clock strings already. */
export default function DatePicker({
  mode,
  value,
  onChange,
  locale,
  dark,
  label,
}) {
  return (
    <input
      className="date-picker"
      type={mode}
      lang={locale}
      aria-label={label}
      defaultValue={value}
      // One that is half typed reads as empty, and the last whole value stands.
      onChange={({target}) => target.value && onChange(target.value)}
      style={{colorScheme: dark ? 'dark' : 'light'}}
    />
  );
}

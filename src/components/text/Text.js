import {Text as NativeText} from 'react-native';
import makeStyles from '@hooks/makeStyles';

// Large type grows less with the phone's text size, and so does a chip, to stay on one line.
const MAX_GROWTH = {
  display: 1.2,
  code: 1.3,
  figure: 1.4,
  headline: 1.5,
  title: 1.6,
  chip: 1.6,
  section: 1.75,
  body: 1.75,
};

export default function Text({
  variant = 'body',
  color = 'text',
  center,
  style,
  ...props
}) {
  const variants = useVariants();
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_GROWTH[variant] ?? 2}
      style={[variants[variant], inks[color], center && variants.center, style]}
      {...props}
    />
  );
}

const useVariants = makeStyles(({type}) => ({
  ...type,
  center: {textAlign: 'center'},
}));

const useInks = makeStyles(({colors}) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, {color}]),
  ),
);

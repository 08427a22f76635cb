import Text from '@components/text/Text';

/** One line in a column a seventh of the screen wide. It grows with the text size while it fits. */
export default function GridText(props) {
  return (
    <Text
      center
      variant="chip"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.4}
      {...props}
    />
  );
}

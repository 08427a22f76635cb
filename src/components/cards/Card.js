import {View} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import SectionTitle from '@components/text/SectionTitle';
import makeStyles from '@hooks/makeStyles';

export default function Card({
  title,
  detail,
  outlined,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      style={[styles.card, outlined ? styles.outlined : styles.raised, style]}
      {...props}>
      {title ? <SectionTitle title={title} detail={detail} /> : null}
      {children}
    </Surface>
  );
}

const useStyles = makeStyles(({colors, space, radius, shadow}) => ({
  card: {
    gap: space.sm,
    padding: space.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  raised: shadow,
  outlined: {borderWidth: 1, borderColor: colors.divider},
}));

import {View} from 'react-native';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import {sizeOf} from './columns';

/** One cell. Text is set on one line, and a figure on the right. Anything else is drawn as it is. */
export default function Cell({
  column,
  role = 'cell',
  strong,
  children,
  ...props
}) {
  const styles = useStyles();
  const isText = typeof children === 'string' || typeof children === 'number';
  return (
    <View
      role={role}
      style={[
        styles.cell,
        sizeOf(column),
        column.figure && styles.right,
        column.style,
      ]}
      {...props}>
      {isText ? (
        <Text
          variant="note"
          color={column.figure || strong ? 'text' : 'secondary'}
          numberOfLines={1}
          style={[styles.text, (strong || column.strong) && styles.strong]}>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = makeStyles(({space, fonts}) => ({
  cell: {justifyContent: 'center', paddingHorizontal: space.md},
  right: {alignItems: 'flex-end'},
  // Nunito's digits are all one width, which Poppins's are not.
  text: {
    maxWidth: '100%',
    fontFamily: fonts.support,
    fontVariant: ['tabular-nums'],
  },
  strong: {fontFamily: fonts.supportSemiBold},
}));

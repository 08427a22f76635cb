import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import {hostOf} from '@utils/serverAddress';

/** A server's host, whole: its end is the part that says whose it is. */
export default function Host({url}) {
  const styles = useStyles();
  return (
    <Text selectable variant="section" center style={styles.host}>
      {hostOf(url)}
    </Text>
  );
}

const useStyles = makeStyles(({washes, space, radius}) => ({
  host: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: washes.blue,
  },
}));

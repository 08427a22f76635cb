import {View} from 'react-native';
import RowGroup from '@components/cards/RowGroup';
import makeStyles from '@hooks/makeStyles';

/** Free content under a title, to sit among row groups. */
export default function Section({title, children}) {
  const styles = useStyles();
  return (
    <RowGroup title={title}>
      <View style={styles.body}>{children}</View>
    </RowGroup>
  );
}

const useStyles = makeStyles(({space}) => ({
  body: {gap: space.sm, paddingVertical: space.card - space.xs},
}));

import {Children, Fragment} from 'react';
import {View} from 'react-native';
import Divider from '@components/layout/Divider';
import SectionTitle from '@components/text/SectionTitle';
import makeStyles from '@hooks/makeStyles';
import Card from './Card';

/** A card of rows with dividers between them, under an optional title. */
export default function RowGroup({title, children}) {
  const styles = useStyles();
  return (
    <View>
      {title ? <SectionTitle title={title} style={styles.title} /> : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <Divider /> : null}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  title: {marginVertical: space.sm},
  card: {gap: 0, paddingVertical: space.xs},
}));

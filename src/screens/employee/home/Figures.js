import {View, useWindowDimensions} from 'react-native';
import Card from '@components/cards/Card';
import FactRow from '@components/cards/FactRow';
import IconDisc from '@components/icons/IconDisc';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

// Screen widths, at normal text size, that three columns need with and without their discs.
const ROOMY = 370;
const NARROW = 320;

function Column({icon, tone, label, value, roomy, first}) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.column, !first && styles.ruled]}>
      <Row gap="xs" style={styles.head}>
        {roomy ? <IconDisc icon={icon} tone={tone} size={24} /> : null}
        <Text
          variant="caption"
          color="secondary"
          center={!roomy}
          style={styles.label}>
          {label}
        </Text>
      </Row>
      <Text variant={roomy ? 'section' : 'strong'} center>
        {value}
      </Text>
    </View>
  );
}

/** A card of figures in equal columns, or in rows where large text needs them. */
export default function Figures({figures, children}) {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const room = width / fontScale;

  return room < NARROW ? (
    <Card>
      {figures.map(({label, value}) => (
        <FactRow key={label} label={label} value={value} />
      ))}
      {children}
    </Card>
  ) : (
    <Card style={styles.card}>
      <View style={styles.columns}>
        {figures.map((figure, index) => (
          <Column
            key={figure.label}
            {...figure}
            roomy={room >= ROOMY}
            first={index === 0}
          />
        ))}
      </View>
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  card: {alignItems: 'center', paddingHorizontal: 0, paddingVertical: space.md},
  columns: {flexDirection: 'row', alignSelf: 'stretch'},
  column: {flex: 1, gap: space.xs, paddingHorizontal: space.xs},
  ruled: {borderLeftWidth: 1, borderLeftColor: colors.divider},
  head: {flexGrow: 1, justifyContent: 'center'},
  label: {flexShrink: 1},
}));

import Row from '@components/layout/Row';
import makeStyles from '@hooks/makeStyles';
import Chip from './Chip';

/** A wrapping line of chips. Falsy ones are left out. */
export default function Chips({chips}) {
  const styles = useStyles();
  const shown = chips.filter(Boolean);
  return shown.length > 0 ? (
    <Row wrap gap="xs" style={styles.chips}>
      {shown.map(chip => (
        <Chip key={chip.label} {...chip} />
      ))}
    </Row>
  ) : null;
}

const useStyles = makeStyles(({space}) => ({chips: {marginTop: space.xs}}));

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Row from '@components/layout/Row';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import {decimalText} from '@utils/wording';
import Text from './Text';

/** A card's main total, with decimal hours beside it: the same, or the minutes that payroll gets as `filed`. */
export default function TotalFigure({label, minutes, filed = minutes}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const f = useFormats();
  const length = f.duration(minutes);

  return (
    <Row wrap spread style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={`${label}: ${length}`}
        style={styles.total}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text variant="figure">{length}</Text>
      </View>
      <Text variant="note" color="secondary" style={styles.decimal}>
        {decimalText(t, f, filed)}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({space}) => ({
  row: {alignItems: 'flex-end', rowGap: 0},
  total: {maxWidth: '100%'},
  decimal: {marginBottom: space.xs},
}));

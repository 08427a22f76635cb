import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '@components/cards/Card';
import FactRow from '@components/cards/FactRow';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';

function Share({name, workedMin, overtimeMin, totalMin}) {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  const widthOf = minutes => ({width: `${(100 * minutes) / totalMin}%`});
  return (
    <View accessible style={styles.share}>
      <FactRow label={name} value={f.duration(workedMin)} />
      <View style={styles.track}>
        <View style={[styles.regular, widthOf(workedMin - overtimeMin)]} />
        <View style={[styles.overtime, widthOf(overtimeMin)]} />
      </View>
      {overtimeMin > 0 ? (
        <Text variant="caption" color="secondary" style={styles.note}>
          {t('jobs.shares.overtime', {length: f.duration(overtimeMin)})}
        </Text>
      ) : null}
    </View>
  );
}

/** A card of bars for each of the `groups` that `useShares` gives. */
export default function ShareCards({groups, outlined}) {
  const {t} = useTranslation();
  return groups.map(({by, shares}) => {
    const totalMin = shares.reduce((sum, {workedMin}) => sum + workedMin, 0);
    return (
      <Card key={by} outlined={outlined} title={t(`jobs.shares.by.${by}`)}>
        {shares.map(share => (
          <Share key={share.id} {...share} totalMin={totalMin} />
        ))}
      </Card>
    );
  });
}

const useStyles = makeStyles(({colors, tones, radius}) => ({
  share: {gap: 2, paddingBottom: 2},
  track: {
    flexDirection: 'row',
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  regular: {backgroundColor: colors.brandText},
  overtime: {backgroundColor: tones.violet},
  note: {textAlign: 'right'},
}));

import {leaveHours} from '@punchwell/rules/leave';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '@components/cards/Card';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import {decimalText} from '@utils/wording';

function Part({label, value, dot}) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.part}>
      <Row gap="xs">
        {dot ? <View style={[styles.dot, styles[dot]]} /> : null}
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      </Row>
      <Text variant="strong">{value}</Text>
    </View>
  );
}

/** A period's totals. With a `chart`, they are also its legend. */
export default function TotalsCard({label, totals, chart, notes = []}) {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  const worked = f.duration(totals.workedMin);

  return (
    <Card>
      <Row wrap spread style={styles.head}>
        <View accessible role="group" aria-label={`${label}: ${worked}`}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant="figure">{worked}</Text>
        </View>
        <Text variant="note" color="secondary" style={styles.decimal}>
          {decimalText(t, totals.workedMin)}
        </Text>
      </Row>
      {chart}
      <Divider />
      <Row wrap style={styles.parts}>
        <Part
          dot={chart && 'regular'}
          label={t('timesheets.regular')}
          value={f.duration(totals.regularMin)}
        />
        <Part
          dot={chart && 'overtime'}
          label={t('timesheets.overtime')}
          value={f.duration(totals.overtimeMin)}
        />
        <Part
          label={t('timesheets.breaks')}
          value={f.duration(totals.breakMin)}
        />
        {leaveHours(totals.hours).map(({code, minutes}) => (
          <Part
            key={code}
            label={t(`payCodes.${code}`)}
            value={f.duration(minutes)}
          />
        ))}
        {totals.sickDays > 0 ? (
          <Part label={t('timesheets.sickDays')} value={totals.sickDays} />
        ) : null}
      </Row>
      {notes.filter(Boolean).map(note => (
        <Text key={note} variant="caption" color="secondary">
          {note}
        </Text>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  head: {alignItems: 'flex-end', rowGap: 0},
  decimal: {marginBottom: space.xs},
  parts: {alignItems: 'flex-start', columnGap: space.md},
  part: {flexGrow: 1},
  dot: {width: 8, height: 8, borderRadius: 4},
  regular: {backgroundColor: colors.chartRegular},
  overtime: {backgroundColor: colors.chartOvertime},
}));

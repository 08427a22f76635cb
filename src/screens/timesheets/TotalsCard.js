import {withBasicCodes} from '@punchwell/rules/payCodes';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '@components/cards/Card';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import TotalFigure from '@components/text/TotalFigure';
import UnconfirmedNote from '@components/text/UnconfirmedNote';
import {CODE_COLORS} from '@constants/palette';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';

function Part({label, value, dot}) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.part}>
      <Row gap="xs">
        {dot ? <View style={[styles.dot, {backgroundColor: dot}]} /> : null}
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

  return (
    <Card>
      <TotalFigure label={label} minutes={totals.workedMin} />
      {chart}
      <Divider />
      <Row wrap style={styles.parts}>
        {withBasicCodes(totals.hours).map(({code, minutes}) => (
          <Part
            key={code}
            dot={chart && CODE_COLORS[code]}
            label={t(`payCodes.${code}`)}
            value={f.duration(minutes)}
          />
        ))}
        <Part
          label={t('timesheets.breaks')}
          value={f.duration(totals.breakMin)}
        />
        {totals.sickDays > 0 ? (
          <Part label={t('timesheets.sickDays')} value={totals.sickDays} />
        ) : null}
      </Row>
      <UnconfirmedNote hours={totals.hours} />
      {notes.filter(Boolean).map(note => (
        <Text key={note} variant="caption" color="secondary">
          {note}
        </Text>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({space}) => ({
  parts: {alignItems: 'flex-start', columnGap: space.md},
  part: {flexGrow: 1},
  dot: {width: 8, height: 8, borderRadius: 4},
}));

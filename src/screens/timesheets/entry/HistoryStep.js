import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Icon from '@components/icons/Icon';
import Row from '@components/layout/Row';
import Quote from '@components/text/Quote';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormatsOn from '@hooks/useFormatsOn';
import useTheme from '@hooks/useTheme';
import {selectJobs} from '@redux/jobSelectors';
import {selectSites} from '@redux/selectors';
import {describeStep} from './historyWording';

function Change({label, from, to}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={
        from
          ? t('timesheets.history.change', {label, from, to})
          : `${label}: ${to}`
      }>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Row wrap gap="xs" style={styles.values}>
        {from ? (
          <>
            <Text variant="input" color="secondary" style={styles.old}>
              {from}
            </Text>
            <Icon name="arrow-right" size={16} color="secondary" />
          </>
        ) : null}
        <Text variant="strong" style={styles.value}>
          {to}
        </Text>
      </Row>
    </View>
  );
}

export default function HistoryStep({step, workDate, dated, switched, isLast}) {
  const {t} = useTranslation();
  const f = useFormatsOn(workDate);
  const {tones} = useTheme();
  const styles = useStyles();
  const sites = useSelector(selectSites);
  const jobs = useSelector(selectJobs);
  const {title, byline, tone, changes, notes} = describeStep(step, {
    t,
    f,
    sites,
    jobs,
    switched,
    dated,
  });

  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.dot, {backgroundColor: tones[tone]}]} />
        {isLast ? null : <View style={styles.line} />}
      </View>
      <View style={[styles.body, !isLast && styles.followed]}>
        <View>
          <Text variant="value">{title}</Text>
          {byline ? (
            <Text variant="caption" color="secondary">
              {byline}
            </Text>
          ) : null}
        </View>
        {changes.map(change => (
          <Change key={change.label} {...change} />
        ))}
        {notes.map(note => (
          <Text key={note} variant="caption">
            {note}
          </Text>
        ))}
        <Quote text={step.reason} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  step: {flexDirection: 'row', gap: space.md},
  rail: {alignItems: 'center', gap: space.xs, paddingTop: 5},
  dot: {width: 11, height: 11, borderRadius: 6},
  line: {flex: 1, width: 2, backgroundColor: colors.divider},
  body: {flex: 1, gap: 6},
  followed: {paddingBottom: space.md},
  values: {rowGap: 0},
  value: {flexShrink: 1},
  old: {flexShrink: 1, textDecorationLine: 'line-through'},
}));

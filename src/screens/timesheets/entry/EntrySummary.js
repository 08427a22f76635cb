import {addsUp} from '@punchwell/rules/overtime';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Avatar from '@components/badges/Avatar';
import Card from '@components/cards/Card';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useCan from '@hooks/useCan';
import useFormatsOn from '@hooks/useFormatsOn';
import {selectJobs} from '@redux/jobSelectors';
import {selectUsers} from '@redux/selectors';
import {joinFacts} from '@utils/wording';
import EntryChips from './EntryChips';

const CAVEATS = {
  counted: 'timesheets.entry.soFar',
  held: 'timesheets.entry.notCountedYet',
  void: 'timesheets.entry.notCounted',
};

export default function EntrySummary({entry, sum}) {
  const {t} = useTranslation();
  const f = useFormatsOn(entry.workDate);
  const styles = useStyles();
  const seesOthers = useCan('seeHours');
  const person = useSelector(state => selectUsers(state)[entry.userId]);
  const job = useSelector(selectJobs)[entry.jobId];
  const isCounted = entry.standing === 'counted';

  return (
    <Card>
      {seesOthers ? (
        <>
          <Row gap="md">
            <Avatar user={person} />
            <Text variant="section" style={styles.name}>
              {f.name(person)}
            </Text>
          </Row>
          <Divider />
        </>
      ) : null}
      <View>
        <Text variant="note" color="secondary">
          {f.fullDate(entry.workDate)}
        </Text>
        <Row wrap style={styles.figure}>
          <Text
            variant="figure"
            color={isCounted ? 'text' : 'secondary'}
            style={entry.standing === 'void' && styles.struck}>
            {f.duration(sum.workedMin)}
          </Text>
          {addsUp(entry) ? null : (
            <Text variant="note" color="secondary">
              {t(CAVEATS[entry.standing])}
            </Text>
          )}
        </Row>
        <Text variant="value">
          {joinFacts(f.timeRange(entry.clockIn, entry.clockOut), job?.name)}
        </Text>
        <EntryChips entry={entry} />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  name: {flex: 1},
  figure: {alignItems: 'baseline', rowGap: 0},
  struck: {textDecorationLine: 'line-through'},
}));

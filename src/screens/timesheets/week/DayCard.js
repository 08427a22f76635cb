import {useTranslation} from 'react-i18next';
import Chip from '@components/badges/Chip';
import RowGroup from '@components/cards/RowGroup';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import EntryRow from '../entry/EntryRow';
import MissedShiftRow from '../missed/MissedShiftRow';
import RequestRow from '../requests/RequestRow';

export default function DayCard({day, isToday}) {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  return (
    <RowGroup>
      <Row spread wrap style={styles.head}>
        <Row>
          <Text variant="strong" role="heading" aria-level={2}>
            {f.day(day.date)}
          </Text>
          {isToday ? <Chip tone="blue" label={t('common.today')} /> : null}
        </Row>
        {day.totals.entries > 0 ? (
          <Text variant="strong">{f.duration(day.totals.workedMin)}</Text>
        ) : null}
      </Row>
      {day.entries.map(entry => (
        <EntryRow
          key={entry.id}
          entry={entry}
          withHours={day.entries.length > 1}
        />
      ))}
      {day.missed.map(shift => (
        <MissedShiftRow key={shift.id} shift={shift} />
      ))}
      {day.requests.map(request => (
        <RequestRow key={request.id} request={request} date={day.date} />
      ))}
    </RowGroup>
  );
}

const useStyles = makeStyles(() => ({head: {paddingVertical: 10, rowGap: 0}}));

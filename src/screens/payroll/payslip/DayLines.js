import {addUp} from '@punchwell/rules/periodPay';
import {groupBy} from '@punchwell/rules/totals';
import Card from '@components/cards/Card';
import FactRow from '@components/cards/FactRow';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';

/** A row for each date of `lines`, as `write` words that date's. Draws nothing if they cancel out. */
export default function DayLines({title, note, lines, write}) {
  const f = useFormats();
  const days = [...groupBy(addUp(lines, ['date', 'code']), line => line.date)];

  return days.length > 0 ? (
    <Card title={title}>
      {note ? (
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      ) : null}
      {days.map(([date, own]) => (
        <FactRow key={date} label={f.day(date)} value={write(own)} />
      ))}
    </Card>
  ) : null;
}

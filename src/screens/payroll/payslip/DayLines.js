import {addUp} from '@punchwell/rules/periodPay';
import {groupBy} from '@punchwell/rules/totals';
import {useTranslation} from 'react-i18next';
import Card from '@components/cards/Card';
import FactRow from '@components/cards/FactRow';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';

/** A row for each date of `lines`, with a text from `write` for each code. Draws nothing if they cancel out. */
export default function DayLines({title, note, lines, write}) {
  const {t} = useTranslation();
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
        <FactRow
          key={date}
          label={f.day(date)}
          value={write(t, f, own).join('\n')}
        />
      ))}
    </Card>
  ) : null;
}

import {addDays} from '@punchwell/rules/calendar';
import {minutesOf} from '@punchwell/rules/payCodes';
import {useTranslation} from 'react-i18next';
import Card from '@components/cards/Card';
import FactRow from '@components/cards/FactRow';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import {useOpeningBalanceQuery} from '@redux/endpoints/payRules';
import {changeTexts} from '@utils/hoursWording';
import {joinFacts} from '@utils/wording';

/** The total on each side of `payFrom`, so that a wrong day shows before anyone is paid twice, or never. */
export default function PaidSides({payFrom}) {
  const {t} = useTranslation();
  const f = useFormats();
  const query = useOpeningBalanceQuery({payFrom});
  const {currentData: sides, error, refetch} = query;
  if (error) return <ErrorNotice error={error} onRetry={refetch} />;

  const total = side =>
    sides ? f.duration(minutesOf(sides[side])) : t('common.loading');
  const carried = sides && joinFacts(...changeTexts(t, f, sides.carried));
  return (
    <Card outlined>
      <FactRow
        label={t('payRules.paid.before', {
          date: f.dayMonth(addDays(payFrom, -1)),
        })}
        value={total('paid')}
      />
      <FactRow
        strong
        label={t('payRules.paid.after', {date: f.dayMonth(payFrom)})}
        value={total('unpaid')}
      />
      {carried ? (
        <Text variant="caption" color="secondary">
          {t('payRules.paid.carried', {hours: carried})}
        </Text>
      ) : null}
    </Card>
  );
}

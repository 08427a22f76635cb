import {minutesOf} from '@punchwell/rules/payCodes';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import useToday from '@hooks/useToday';
import {selectMyPeriods} from '@redux/payrollSelectors';
import {joinFacts} from '@utils/wording';
import useMyPeriod from './useMyPeriod';

function Prompt({period}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const {range, figures, hasUnsent, answer} = useMyPeriod(period);
  const isDue = answer ? answer.status === 'lapsed' : figures.length > 0;

  return isDue && range.isHere && !hasUnsent ? (
    <RowGroup>
      <ListRow
        icon="file-document-check-outline"
        tone="yellow"
        label={t(`payroll.confirm.${answer ? 'promptAgain' : 'prompt'}`)}
        detail={joinFacts(
          `${f.dayMonth(period.from)} – ${f.dayMonth(period.to)}`,
          f.duration(minutesOf(figures)),
        )}
        onPress={() => navigate(ROUTES.PAYSLIP, {from: period.from})}
      />
    </RowGroup>
  ) : null;
}

/** Asks me about the period that ended last, until I have answered for its hours as they stand. */
export default function ConfirmPrompt() {
  const today = useToday();
  const period = useSelector(state => selectMyPeriods(state, today)).findLast(
    ({to}) => to < today,
  );
  return period ? <Prompt period={period} /> : null;
}

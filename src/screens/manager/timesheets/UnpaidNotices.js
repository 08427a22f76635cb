import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Notice from '@components/feedback/Notice';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import {usePastExportsQuery} from '@redux/endpoints/timesheets';

const MOST_SHOWN = 2;

/** Points a manager to the exports whose hours have changed since, until that is marked as paid. */
export default function UnpaidNotices() {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const {data = []} = usePastExportsQuery(undefined, {skip: !useIsFocused()});

  return data
    .filter(({unpaid}) => unpaid > 0)
    .slice(0, MOST_SHOWN)
    .map(({id, from, to, unpaid}) => (
      <Notice
        key={id}
        tone="orange"
        icon="cash-clock"
        text={t('timesheets.past.notice', {range: f.dateRange(from, to)})}
        action={{
          label: t('timesheets.past.see', {count: unpaid}),
          onPress: () => navigate(ROUTES.PAST_EXPORT, {exportId: id}),
        }}
      />
    ));
}

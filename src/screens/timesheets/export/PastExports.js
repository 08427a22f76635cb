import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Chips from '@components/badges/Chips';
import Card from '@components/cards/Card';
import ListRow from '@components/cards/ListRow';
import ErrorNotice from '@components/feedback/ErrorNotice';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import {selectUsers} from '@redux/selectors';
import {joinFacts} from '@utils/wording';

export default function PastExports({query: {data = [], error, refetch}}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const users = useSelector(selectUsers);

  if (data.length === 0) {
    return error?.code === 'offline' ? null : (
      <ErrorNotice error={error} onRetry={refetch} />
    );
  }
  return (
    <Card outlined title={t('timesheets.past.title')}>
      {data.map(({id, from, to, userId, createdAt, replacedBy, unpaid}) => (
        <ListRow
          key={id}
          icon="file-table-outline"
          label={f.dateRange(from, to)}
          detail={joinFacts(
            userId ? f.name(users[userId]) : t('timesheets.everyone'),
            f.dateTime(createdAt),
          )}
          onPress={() => navigate(ROUTES.PAST_EXPORT, {exportId: id})}>
          <Chips
            chips={[
              unpaid && {
                tone: 'orange',
                label: t('timesheets.past.unpaid', {count: unpaid}),
              },
              replacedBy && {label: t('timesheets.past.replaced')},
            ]}
          />
        </ListRow>
      ))}
    </Card>
  );
}

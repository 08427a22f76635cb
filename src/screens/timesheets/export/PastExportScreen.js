import {groupByPerson} from '@punchwell/rules/totals';
import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import FactRow from '@components/cards/FactRow';
import EmptyState from '@components/feedback/EmptyState';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Notice from '@components/feedback/Notice';
import NotLoaded from '@components/feedback/NotLoaded';
import Screen from '@components/layout/Screen';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import {
  usePastExportQuery,
  useSettleExportMutation,
} from '@redux/endpoints/timesheets';
import {selectUsers} from '@redux/selectors';
import {toast} from '@utils/toast';
import PersonChanges from './PersonChanges';

/** What has changed in an export's dates since it was made, so that it gets paid, and only once. */
export default function PastExportScreen({navigation, route}) {
  const {exportId: id} = route.params;
  const {t} = useTranslation();
  const f = useFormats();
  const users = useSelector(selectUsers);
  const query = usePastExportQuery(id, {skip: !useIsFocused()});
  const {data: made, error, refetch} = query;
  const [settle] = useSettleExportMutation();
  // The revision up to which the manager has seen the changes, while they confirm.
  const [asOf, setAsOf] = useState(null);
  const title = t('timesheets.past.changes');

  if (!made) {
    return (
      <Screen title={title}>
        <NotLoaded query={query} />
      </Screen>
    );
  }

  const isOwed = !made.replacedBy;
  const hasUnpaid = isOwed && made.changes.some(({settledAt}) => !settledAt);
  return (
    <Screen
      title={title}
      onRefresh={refetch}
      footer={
        hasUnpaid && (
          <Button
            label={t('timesheets.past.settle')}
            onPress={() => setAsOf(made.asOf)}
          />
        )
      }
      list={{
        data: [...groupByPerson(made.changes).values()],
        keyExtractor: ([{userId}]) => userId,
        renderItem: ({item}) => (
          <PersonChanges changes={item} isOwed={isOwed} />
        ),
        ListEmptyComponent: (
          <EmptyState
            picture="done"
            title={t('timesheets.past.same')}
            text={isOwed && t('timesheets.past.sameText')}
          />
        ),
      }}>
      <Card title={f.dateRange(made.from, made.to)}>
        <FactRow
          label={t('timesheets.export.people')}
          value={
            made.userId ? f.name(users[made.userId]) : t('timesheets.everyone')
          }
        />
        <FactRow
          label={t('timesheets.past.when')}
          value={f.dateTime(made.createdAt)}
        />
        <FactRow
          label={t('timesheets.past.by')}
          value={f.name(users[made.createdBy])}
        />
      </Card>
      <ErrorNotice error={error} onRetry={refetch} />
      {isOwed ? null : (
        <Notice
          text={t('timesheets.past.replacedText')}
          action={{
            label: t('timesheets.past.seeLater'),
            onPress: () =>
              navigation.replace(ROUTES.PAST_EXPORT, {
                exportId: made.replacedBy,
              }),
          }}
        />
      )}
      {hasUnpaid ? (
        <Notice
          tone="orange"
          icon="cash-clock"
          text={t('timesheets.past.howToPay')}
        />
      ) : null}
      <ConfirmSheet
        visible={asOf !== null}
        onClose={() => setAsOf(null)}
        icon="cash-check"
        tone="green"
        title={t('timesheets.past.settleTitle')}
        text={t('timesheets.past.settleText')}
        confirmLabel={t('timesheets.past.settleConfirm')}
        onConfirm={async () => {
          await settle({id, asOf}).unwrap();
          toast.success(t('timesheets.past.settled'));
        }}
      />
    </Screen>
  );
}

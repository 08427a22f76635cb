import {weekOf} from '@punchwell/rules/payRules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Notice from '@components/feedback/Notice';
import DateField from '@components/inputs/DateField';
import ReasonSheet from '@components/sheets/ReasonSheet';
import useFormats from '@hooks/useFormats';
import {
  useBackdateHourlyMutation,
  useHourlyPreviewQuery,
} from '@redux/endpoints/team';
import {selectOrg} from '@redux/selectors';
import {toast} from '@utils/toast';

/** Mends a wrong set-up: applies a person's present `hourly` to earlier weeks, showing first what moves. */
export default function BackdateHourlySheet({user, lastOldDate, onClose}) {
  const {t} = useTranslation();
  const f = useFormats();
  const org = useSelector(selectOrg);
  const [fromWeek, setFromWeek] = useState(() => weekOf(org, lastOldDate).from);
  const change = {id: user.id, hourly: user.hourly, fromWeek};
  const {currentData: preview, error, refetch} = useHourlyPreviewQuery(change);
  const [backdate] = useBackdateHourlyMutation();

  function effect() {
    if (!preview) return t('common.loading');
    const minutes = preview.people[0]?.overtimeMin;
    if (!minutes) return t('team.hourly.noEffect');
    const length = f.duration(Math.abs(minutes));
    return t(minutes > 0 ? 'team.hourly.gains' : 'team.hourly.loses', {length});
  }

  return (
    <ReasonSheet
      visible
      onClose={onClose}
      title={t('team.hourly.backdate')}
      confirmLabel={t('team.hourly.apply')}
      disabled={!preview}
      onConfirm={async reason => {
        await backdate({...change, reason}).unwrap();
        toast.success(t('team.saved'));
      }}>
      <DateField
        label={t('team.hourly.fromWeek')}
        value={fromWeek}
        onChange={date => setFromWeek(weekOf(org, date).from)}
      />
      {error ? (
        <ErrorNotice error={error} onRetry={refetch} />
      ) : (
        <Notice tone="violet" icon="scale-balance" text={effect()} />
      )}
    </ReasonSheet>
  );
}

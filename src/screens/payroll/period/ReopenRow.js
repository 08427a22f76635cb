import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/cards/ListRow';
import OptionRow from '@components/sheets/OptionRow';
import ReasonSheet from '@components/sheets/ReasonSheet';
import useSave from '@hooks/useSave';
import {useReopenPeriodMutation} from '@redux/endpoints/payroll';
import {toast} from '@utils/toast';

function ReopenSheet({period, onClose}) {
  const {t} = useTranslation();
  const save = useSave();
  const [reopenPeriod] = useReopenPeriodMutation();
  // The statement is about the closing that was on screen when this opened.
  const [{from, version}] = useState(period);
  const [hasStated, setHasStated] = useState(false);

  return (
    <ReasonSheet
      visible
      danger
      onClose={onClose}
      title={t('payroll.reopen.title')}
      text={t('payroll.reopen.text')}
      condition={
        <OptionRow
          role="checkbox"
          label={t('payroll.reopen.statement')}
          checked={hasStated}
          onPress={() => setHasStated(!hasStated)}
        />
      }
      disabled={!hasStated}
      confirmLabel={t('payroll.reopen.confirm')}
      onConfirm={async reason => {
        await save(reopenPeriod({from, version, reason}));
        toast.success(t('payroll.reopen.done'));
      }}
    />
  );
}

export default function ReopenRow({period}) {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="lock-open-variant-outline"
        label={t('payroll.reopen.button')}
        onPress={() => setAsking(true)}
      />
      {asking ? (
        <ReopenSheet period={period} onClose={() => setAsking(false)} />
      ) : null}
    </>
  );
}

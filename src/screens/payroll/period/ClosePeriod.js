import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import Sheet from '@components/sheets/Sheet';
import SheetActions from '@components/sheets/SheetActions';
import useAction from '@hooks/useAction';
import useSave from '@hooks/useSave';
import useToday from '@hooks/useToday';
import {useClosePeriodMutation} from '@redux/endpoints/payroll';
import {isRefusal} from '@utils/errors';
import {toast} from '@utils/toast';
import ClosingSummary from './ClosingSummary';
import {doubtGroups} from './doubtGroups';

/** The button that closes a period, and its question. */
export default function ClosePeriod({period, reload, onStart}) {
  const {t} = useTranslation();
  const save = useSave();
  const [closePeriod] = useClosePeriodMutation();
  const isEarly = period.to >= useToday();
  // The figures in the question. They change only along with a refusal that says so.
  const [seen, setSeen] = useState(null);

  const closing = useAction(async () => {
    const {from, version, warnings} = seen;
    try {
      await save(
        closePeriod({from, version, despiteWarnings: warnings.length > 0}),
      );
      toast.success(t('payroll.close.done'));
    } catch (error) {
      if (isRefusal(error)) setSeen(await reload().unwrap());
      // The question leaves the screen once the period is closed, whoever closed it.
      if (error.code === 'period_closed') toast.error(error);
      throw error;
    }
  });

  function ask() {
    onStart();
    closing.clearError();
    setSeen(period);
  }

  const cancel = () => setSeen(null);

  return (
    <>
      <Button
        kind={isEarly ? 'secondary' : 'primary'}
        icon="lock-outline"
        label={t(`payroll.close.${isEarly ? 'earlyButton' : 'button'}`)}
        onPress={ask}
      />
      {seen ? (
        <Sheet
          visible
          onClose={cancel}
          title={t('payroll.close.title')}
          locked={closing.busy}
          footer={
            <SheetActions
              busy={closing.busy}
              error={closing.error}
              confirmLabel={
                doubtGroups(seen).length > 0
                  ? t('payroll.close.anyway')
                  : t('payroll.close.confirm')
              }
              onCancel={cancel}
              onConfirm={closing.run}
            />
          }>
          <ClosingSummary period={seen} isEarly={isEarly} />
        </Sheet>
      ) : null}
    </>
  );
}

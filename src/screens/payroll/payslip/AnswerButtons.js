import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import ErrorNotice from '@components/feedback/ErrorNotice';
import ReasonSheet from '@components/sheets/ReasonSheet';
import useAction from '@hooks/useAction';
import useSave from '@hooks/useSave';
import {useConfirmHoursMutation} from '@redux/endpoints/payroll';
import {toast} from '@utils/toast';

/** Confirms the `figures` on screen, or says what is wrong with them. */
export default function AnswerButtons({from, figures, isConfirmed}) {
  const {t} = useTranslation();
  const save = useSave();
  const [confirmHours] = useConfirmHoursMutation();
  const [objecting, setObjecting] = useState(false);

  async function answer(note) {
    await save(confirmHours({from, figures, note}));
    toast.success(t(`payroll.confirm.${note ? 'sent' : 'done'}`));
  }

  const confirming = useAction(answer);

  return (
    <>
      <ErrorNotice error={!isConfirmed && confirming.error} />
      <ButtonRow>
        <Button
          kind="secondary"
          label={t('payroll.confirm.wrong')}
          onPress={() => setObjecting(true)}
        />
        {isConfirmed ? null : (
          <Button
            label={t('payroll.confirm.button')}
            busy={confirming.busy}
            onPress={confirming.run}
          />
        )}
      </ButtonRow>
      <ReasonSheet
        visible={objecting}
        onClose={() => setObjecting(false)}
        title={t('payroll.confirm.wrong')}
        text={t('payroll.confirm.wrongText')}
        label={t('payroll.confirm.note')}
        confirmLabel={t('payroll.confirm.send')}
        onConfirm={answer}
      />
    </>
  );
}

import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import Verdict from '@components/feedback/Verdict';
import Screen from '@components/layout/Screen';
import useFormats from '@hooks/useFormats';
import AskManagerButton from './AskManagerButton';

/** The shift has started, but later than the first try: offers to ask for the difference. */
export default function LateStartStep({outcome: {entry, lateStart}, onClose}) {
  const {t} = useTranslation();
  const f = useFormats();
  return (
    <Screen
      plain
      title={t('clock.flowTitle')}
      offlineText={null}
      footer={
        <>
          <Button label={t('common.done')} onPress={onClose} />
          <AskManagerButton
            kind="secondary"
            lateStart={lateStart}
            onAsked={onClose}
          />
        </>
      }>
      <Verdict
        icon="check"
        tone="green"
        title={t('ask.lateTitle')}
        text={t('ask.lateStart', {
          time: f.time(entry.clockIn),
          tried: f.time(lateStart.startAt),
        })}
      />
    </Screen>
  );
}

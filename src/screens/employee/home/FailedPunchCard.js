import {CLOCK_IN} from '@punchwell/rules/punches';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useAction from '@hooks/useAction';
import useFormats from '@hooks/useFormats';
import {useServices} from '@providers/RuntimeProvider';
import {errorText} from '@utils/errors';
import {toast} from '@utils/toast';
import useOutcomeToast from '../clockIn/useOutcomeToast';
import DiscardSheet from '../waiting/DiscardSheet';
import ChoiceCard from './ChoiceCard';

/** A punch that timed out or met a server fault, and the choice of what to do with it. */
export default function FailedPunchCard({punch}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {punches} = useServices();
  const showOutcome = useOutcomeToast();
  const [discarding, setDiscarding] = useState(null);
  const {run} = useAction(async choice =>
    showOutcome(punch.kind, await choice().catch(toast.error)),
  );

  return (
    <>
      <ChoiceCard
        icon="exclamation-thick"
        tone="coral"
        title={t(`clock.failed.${punch.kind}`, {time: f.time(punch.at)})}
        text={
          punch.kind === CLOCK_IN
            ? errorText(punch.error)
            : t('clock.failed.retrying')
        }
        main={{
          label: t('clock.failed.save'),
          onPress: () => run(punches.saveForLater),
        }}
        others={[
          {
            kind: 'dangerLink',
            label: t('clock.discard.action'),
            onPress: () => setDiscarding(punch),
          },
          {label: t('common.tryAgain'), onPress: () => run(punches.tryAgain)},
        ]}
      />
      <DiscardSheet punch={discarding} onClose={() => setDiscarding(null)} />
    </>
  );
}

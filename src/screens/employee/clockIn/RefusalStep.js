import {isProvisional} from '@punchwell/rules/provisional';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import useAction from '@hooks/useAction';
import useFormats from '@hooks/useFormats';
import {useDevice, useServices} from '@providers/RuntimeProvider';
import {selectCurrentEntry, selectLockedUntil} from '@redux/punchSelectors';
import AskManagerButton from './AskManagerButton';
import {ENROL, RETAKE, SETTINGS, lookOf} from './refusalLooks';
import RefusalMessage from './RefusalMessage';
import {firstStep, stepAfter} from './steps';
import useClockInLock from './useClockInLock';

/** Why the shift didn't start, and every way forward from there. */
export default function RefusalStep({
  refusal,
  attempt,
  failedId,
  onStep,
  onClose,
}) {
  const {t} = useTranslation();
  const f = useFormats();
  const navigation = useNavigation();
  const {permissions} = useDevice();
  const {punches} = useServices();
  const entry = useSelector(selectCurrentEntry);
  const hasAsked = isProvisional(entry);
  const lockedUntil = useClockInLock(selectLockedUntil);
  const [tries, setTries] = useState(0);
  const {remedy, name} = lookOf(refusal);
  const isAskingBest = Boolean(lockedUntil) || name === 'browser_not_allowed';

  function nextTry() {
    if (failedId) return stepAfter(punches.tryAgain());
    return attempt && remedy === RETAKE
      ? {attempt, retake: true}
      : firstStep(punches);
  }
  const retry = useAction(async () => {
    onStep(await nextTry());
    setTries(tries + 1);
  });
  const save = useAction(async () =>
    onStep(await stepAfter(punches.saveForLater())),
  );

  // The punch did arrive after all, or a manager has opened the shift meanwhile.
  const overtaken = Boolean(entry) && !hasAsked && !retry.busy && !save.busy;
  const finish = useEffectEvent(
    () => navigation.isFocused() && onStep({outcome: {entry}}),
  );
  useEffect(() => {
    if (overtaken) finish();
  }, [overtaken]);

  const remedies = {
    [SETTINGS]: permissions.openSettings && {
      label: t('common.openSettings'),
      onPress: permissions.openSettings,
    },
    [ENROL]: {
      label: t('clock.setup.enrol'),
      onPress: () => navigation.replace(ROUTES.FACE_ENROLMENT),
    },
  };
  const best = failedId
    ? {
        label: t('clock.failed.save'),
        busy: save.busy,
        disabled: retry.busy,
        onPress: save.run,
      }
    : remedies[remedy];

  async function onAsked() {
    if (failedId) await punches.discard(failedId);
    onClose();
  }

  return (
    <Screen
      plain
      title={t('clock.flowTitle')}
      offlineText={null}
      footer={
        <>
          {best ? <Button {...best} /> : null}
          <Button
            kind={best || isAskingBest ? 'secondary' : 'primary'}
            label={t('common.tryAgain')}
            busy={retry.busy}
            disabled={Boolean(lockedUntil)}
            onPress={retry.run}
          />
          {hasAsked ? (
            <Text variant="note" color="secondary" center>
              {t('ask.already', {time: f.time(entry.clockIn)})}
            </Text>
          ) : null}
          <AskManagerButton
            kind={(best && 'link') || (isAskingBest ? 'primary' : 'secondary')}
            hidden={hasAsked}
            disabled={retry.busy}
            onAsked={onAsked}
          />
        </>
      }>
      {/* The same answer to a new try is shown and spoken afresh. */}
      <RefusalMessage
        key={tries}
        refusal={refusal}
        failed={Boolean(failedId)}
        lockedUntil={lockedUntil}
      />
    </Screen>
  );
}

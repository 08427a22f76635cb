import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import useAction from '@hooks/useAction';
import AskButton from './AskButton';
import PinPad from './PinPad';
import Prompt from './Prompt';
import {stepAfter, visitStep} from './steps';
import TurnScreen from './TurnScreen';
import usePunchName from './usePunchName';

/** Their PIN, to prove a `punch` or, with none, to open their own screens. */
export default function PinStep({door, person, punch, refusal, go, leave}) {
  const {t} = useTranslation();
  const punchName = usePunchName(punch);
  const isOneTime = person.pin === 'one_time';

  async function openVisit(pin) {
    const opened = await door.services.visits.open({userId: person.id, pin});
    // The list was behind: they have chosen their own PIN since, and came here to punch.
    if (!punch || opened.allows === 'choose_pin')
      return visitStep(door, opened, punch);
    door.services.visits.end();
    return stepAfter(door, person.id, punch, {pin});
  }

  async function prove(pin) {
    const next = await stepAfter(door, person.id, punch, {pin});
    return next.refusal?.code === 'pin_one_time' ? openVisit(pin) : next;
  }

  const {run, busy, error} = useAction(async pin => {
    const next = await (punch && !isOneTime ? prove : openVisit)(pin);
    if (next.refusal?.code === 'pin_wrong') throw next.refusal;
    go(next);
  });

  const hint =
    refusal?.code === 'face_locked'
      ? t('kiosk.missed.face_locked.title')
      : punchName;
  return (
    <TurnScreen
      person={person}
      onCancel={leave}
      message={
        <Prompt
          title={t(isOneTime ? 'kiosk.pin.oneTime' : 'kiosk.pin.enter')}
          text={
            isOneTime
              ? t('kiosk.pin.oneTimeText')
              : (hint ?? t('kiosk.list.modes.hours'))
          }
          error={error}
        />
      }>
      <PinPad onPin={run} busy={busy} />
      {punch ? (
        <AskButton
          kind="link"
          disabled={busy}
          style={styles.ask}
          refusal={refusal ?? error}
          {...{door, person, punch, go}}
        />
      ) : null}
    </TurnScreen>
  );
}

// Clear of the 0 key, since one tap on it records a request.
const styles = StyleSheet.create({ask: {marginTop: 16}});

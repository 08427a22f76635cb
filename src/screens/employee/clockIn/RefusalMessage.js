import {msBetween} from '@punchwell/rules/calendar';
import {useTranslation} from 'react-i18next';
import TurnLesson from '@components/camera/TurnLesson';
import Verdict from '@components/feedback/Verdict';
import Timer from '@components/text/Timer';
import useFormats from '@hooks/useFormats';
import {errorText} from '@utils/errors';
import {lookOf} from './refusalLooks';

export default function RefusalMessage({refusal, failed, lockedUntil}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {icon, tone, name} = lookOf(refusal);
  const look = {icon, tone, title: t(`clock.refused.${name}`)};

  if (failed) {
    return <Verdict {...look} text={t('clock.failed.offer')} />;
  }
  if (name === 'interrupted') {
    return <Verdict {...look} text={t('clock.selfie.interrupted')} />;
  }
  if (name === 'no_turn') {
    return (
      <Verdict title={look.title} text={t('face.lesson.again')}>
        <TurnLesson />
      </Verdict>
    );
  }
  if (name !== 'face_locked') {
    return <Verdict {...look} text={errorText(refusal)} />;
  }
  return lockedUntil ? (
    <Verdict {...look} text={t('clock.lock.text', {time: f.time(lockedUntil)})}>
      <Timer countdown msAt={now => msBetween(now, lockedUntil)} />
    </Verdict>
  ) : (
    <Verdict
      icon="lock-open-variant-outline"
      tone="green"
      title={t('clock.lock.overTitle')}
      text={t('clock.lock.overText')}
    />
  );
}

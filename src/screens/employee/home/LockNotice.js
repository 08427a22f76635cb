import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '@components/feedback/Notice';
import useFormats from '@hooks/useFormats';
import AskManagerSheet from '../clockIn/AskManagerSheet';
import useClockInLock from '../clockIn/useClockInLock';

export default function LockNotice() {
  const {t} = useTranslation();
  const f = useFormats();
  const lockedUntil = useClockInLock();
  const [asking, setAsking] = useState(false);

  return (
    <>
      {lockedUntil ? (
        <Notice
          tone="coral"
          icon="lock-outline"
          text={t('clock.lock.text', {time: f.time(lockedUntil)})}
          action={{label: t('ask.button'), onPress: () => setAsking(true)}}
        />
      ) : null}
      {asking ? <AskManagerSheet onClose={() => setAsking(false)} /> : null}
    </>
  );
}

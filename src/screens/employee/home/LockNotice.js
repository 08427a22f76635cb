import {addMs} from '@punchwell/rules/calendar';
import {LOCK_MS} from '@punchwell/rules/lockout';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import useFormats from '@hooks/useFormats';
import {selectAskedClockIn} from '@redux/homeSelectors';
import {selectFirstTryAt} from '@redux/punchSelectors';
import AskManagerSheet from '../clockIn/AskManagerSheet';
import {isSameArrival} from '../clockIn/steps';
import useClockInLock from '../clockIn/useClockInLock';

export default function LockNotice() {
  const {t} = useTranslation();
  const f = useFormats();
  const lockedUntil = useClockInLock();
  const firstTryAt = useSelector(selectFirstTryAt);
  const asked = useSelector(selectAskedClockIn);
  const [request, setRequest] = useState(null);

  function ask() {
    // If the tries were made on another phone, what this one remembers is an older shift's.
    const lockedAt = addMs(lockedUntil, -LOCK_MS);
    const at = isSameArrival(firstTryAt, lockedAt) ? firstTryAt : lockedAt;
    setRequest({at, refusal: 'face_locked'});
  }

  return (
    <>
      {lockedUntil ? (
        <Notice
          tone="coral"
          icon="lock-outline"
          text={t('clock.lock.text', {time: f.time(lockedUntil)})}
          action={
            isSameArrival(asked, lockedUntil)
              ? null
              : {label: t('clock.ask.button'), onPress: ask}
          }
        />
      ) : null}
      <AskManagerSheet request={request} onClose={() => setRequest(null)} />
    </>
  );
}

import {useEffect, useState} from 'react';
import {useDevice} from '@providers/RuntimeProvider';

/**
 * Asks for the camera once, and notices when it is allowed in the phone's settings afterwards.
 * `allowed` is null until the person has answered.
 */
export default function useCameraAccess() {
  const {appState, permissions} = useDevice();
  const [status, setStatus] = useState(null);
  const allowed = status && status === 'granted';

  useEffect(() => {
    if (status === null) permissions.request('camera').then(setStatus);
  }, [permissions, status]);

  useEffect(() => {
    if (allowed !== false) return;
    return appState.subscribe(
      foreground => foreground && permissions.check('camera').then(setStatus),
    );
  }, [allowed, appState, permissions]);

  return {
    allowed,
    isRestricted: status === 'unavailable',
    askAgain: () => setStatus(null),
  };
}

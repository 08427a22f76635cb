import {useEffect, useState} from 'react';
import {useServices} from '@providers/RuntimeProvider';

/** Looks for the phone's site at once. Gives the `check` or its `error` when it has come, and `retry`. */
export default function useSiteCheck() {
  const {punches} = useServices();
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (result) return;
    punches.checkSwitch().then(
      check => setResult({check}),
      error => setResult({error}),
    );
  }, [punches, result]);

  return {...result, retry: () => setResult(null)};
}

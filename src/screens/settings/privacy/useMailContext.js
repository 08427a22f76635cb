import {useState} from 'react';
import {useStore} from 'react-redux';
import {selectMe} from '@redux/selectors';

/** The context for texts that would promise me an email, if I have no address. It outlasts my account. */
export default function useMailContext(receipt) {
  const store = useStore();
  const [hasNone] = useState(
    () =>
      selectMe(store.getState())?.email === null || Boolean(receipt?.dataCode),
  );
  return hasNone ? 'noEmail' : undefined;
}

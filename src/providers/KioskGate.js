import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {holdDoor} from '@services/kiosk/door';
import {readPairing, savePairing} from '@services/kiosk/pairing';
import {ProvideRuntime} from './RuntimeProvider';

const KioskContext = createContext(null);

/** Gives `becomeKiosk(answer, {url, language})`, and `backToSignIn()` for a kiosk that has cleared itself. */
export const useKioskGate = () => useContext(KioskContext);

function Door({device, pairing, children}) {
  const [{door, error}, setOutcome] = useState({});

  useEffect(() => {
    const {held: starting, release} = holdDoor({device, pairing});
    starting.ready.then(
      () => setOutcome({door: starting}),
      failure => setOutcome({error: failure}),
    );
    return () => {
      release();
    };
  }, [device, pairing]);

  if (error) throw error;
  return door ? (
    <ProvideRuntime runtime={door}>{children}</ProvideRuntime>
  ) : null;
}

/** Shows `kiosk` on a paired tablet, and otherwise its children. No account's runtime starts on a kiosk. */
export default function KioskGate({device, apiUrl, kiosk, children}) {
  const [{pairing, error}, setOutcome] = useState({});

  useEffect(() => {
    readPairing(device, apiUrl).then(
      stored => setOutcome({pairing: stored}),
      failure => setOutcome({error: failure}),
    );
  }, [device, apiUrl]);

  const gate = useMemo(
    () => ({
      async becomeKiosk(answer, made) {
        await savePairing(device, answer, made);
        setOutcome({pairing: made});
      },
      backToSignIn: () => setOutcome({pairing: null}),
    }),
    [device],
  );

  if (error) throw error;
  if (pairing === undefined) return null;
  return (
    <KioskContext.Provider value={gate}>
      {pairing ? (
        <Door device={device} pairing={pairing}>
          {kiosk}
        </Door>
      ) : (
        children
      )}
    </KioskContext.Provider>
  );
}

import {createContext, useContext, useEffect, useState} from 'react';
import {Provider} from 'react-redux';
import {createRuntime} from '@services/runtime';

const RuntimeContext = createContext(null);

/** The adapters that the entry point handed in. */
export const useDevice = () => useContext(RuntimeContext).device;

export const useServices = () => useContext(RuntimeContext).services;

/** Starts the store and services, and shows its children once what is stored has loaded. */
export default function RuntimeProvider({device, apiUrl, children}) {
  const [{runtime, error}, setOutcome] = useState({});

  useEffect(() => {
    const starting = createRuntime({device, apiUrl});
    starting.ready.then(
      () => setOutcome({runtime: starting}),
      failure => setOutcome({error: failure}),
    );
    return () => {
      starting.close();
    };
  }, [device, apiUrl]);

  if (error) {
    throw error;
  }
  return runtime ? (
    <RuntimeContext.Provider value={runtime}>
      <Provider store={runtime.store}>{children}</Provider>
    </RuntimeContext.Provider>
  ) : null;
}

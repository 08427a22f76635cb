import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import {Provider} from 'react-redux';
import {holdEmployers} from '@services/employers';

const EmployersContext = createContext(null);
const RuntimeContext = createContext(null);

/** The adapters that the entry point handed in, as the employer that is showing may use them. */
export const useDevice = () => useContext(RuntimeContext).device;

/** The browser's page that the app is in. A phone has none. */
export const usePage = () => useContext(RuntimeContext)?.device.page;

export const useServices = () => useContext(RuntimeContext).services;

function useCurrent(employers) {
  const current = useSyncExternalStore(employers.subscribe, employers.get);
  return {...employers, ...current};
}

/** The employer that is `showing`, those `listed`, and the ways to change them. */
export const useEmployers = () => useCurrent(useContext(EmployersContext));

/** Gives its children one runtime's store, services and device. */
export function ProvideRuntime({runtime, children}) {
  return (
    <RuntimeContext.Provider value={runtime}>
      <Provider store={runtime.store}>{children}</Provider>
    </RuntimeContext.Provider>
  );
}

function ShowingEmployer({children}) {
  const {id, runtime} = useEmployers().showing;
  return (
    // A new key drops every screen, so that none outlives its employer.
    <ProvideRuntime key={id} runtime={runtime}>
      {children}
    </ProvideRuntime>
  );
}

/** Starts each employer's store and services, and shows its children once what is stored has loaded. */
export default function RuntimeProvider({device, apiUrl, children}) {
  const [{employers, error}, setOutcome] = useState({});

  useEffect(() => {
    const {employers: starting, release} = holdEmployers({device, apiUrl});
    starting.ready.then(
      () => setOutcome({employers: starting}),
      failure => setOutcome({error: failure}),
    );
    return () => {
      release();
    };
  }, [device, apiUrl]);

  useEffect(() => employers?.followTaps(), [employers]);

  if (error) {
    throw error;
  }
  return employers ? (
    <EmployersContext.Provider value={employers}>
      <ShowingEmployer>{children}</ShowingEmployer>
    </EmployersContext.Provider>
  ) : null;
}

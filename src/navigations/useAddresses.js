import {useNavigationContainerRef} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {ROUTES} from '@constants/routes';
import {usePage} from '@providers/RuntimeProvider';
import {overSignInAt, pathFromState, rowOf, stateFromPath} from './linking';

const NAME = 'Punchwell';

const isStep = route =>
  ![ROUTES.TABS, ROUTES.NOT_FOUND].includes(route.name) && !rowOf(route);

/** The navigation container's props that give screens addresses and titles, in a browser. */
export default function useAddresses() {
  const {t} = useTranslation();
  const page = usePage();
  const store = useStore();
  const ref = useNavigationContainerRef();
  const steps = useRef({open: [], closed: new Set()});
  const wanted = useRef(page?.base);
  if (!page) return {documentTitle: {enabled: false}};

  /** Forward would bring a finished step back to life, and a selfie's clocks in by itself. */
  function leaveClosedSteps({routes}) {
    const {open, closed} = steps.current;
    const keys = routes
      .slice(1)
      .filter(isStep)
      .map(({key}) => key);
    open.filter(key => !keys.includes(key)).forEach(key => closed.add(key));
    steps.current.open = keys;
    if (closed.has(routes.at(-1).key)) ref.goBack();
  }

  return {
    ref,
    onStateChange: leaveClosedSteps,
    linking: {
      prefixes: [],
      getStateFromPath: path =>
        stateFromPath(store.getState(), path.slice(page.base.length)),
      // Sign In leaves the address alone, so that it leads on to the page that was wanted.
      getPathFromState(state) {
        const path = pathFromState(state);
        if (path) return page.base + path;
        if (!overSignInAt(page.path().slice(page.base.length))) {
          wanted.current = page.path();
        }
        return wanted.current;
      },
      getActionFromState: () => undefined,
    },
    documentTitle: {
      formatter(options, route) {
        const row = route && rowOf(route);
        return row ? `${t(row.title)} · ${NAME}` : NAME;
      },
    },
  };
}

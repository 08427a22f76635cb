import {ROUTES} from '@constants/routes';
import {selectHasClock} from '@redux/accessSelectors';
import {PARAMS} from './addressParams';
import {ADDRESSES} from './addresses';
import {ROLE_TABS} from './roleTabs';
import {STACKS, selectStackName} from './stacks';

// Between addresses and the navigator's state. Paths here are those after /app.

const ROWS = ADDRESSES.map(row => {
  const [path, query] = row.pattern.split('?');
  return {...row, parts: path.split('/'), optional: query?.split('&') ?? []};
});

const paramIn = part => part.startsWith(':') && part.slice(1);

export const rowOf = ({name, params = {}}) =>
  ROWS.find(
    row =>
      row.name === name &&
      row.parts.every(part => !paramIn(part) || params[paramIn(part)]),
  );

function pathOf(route) {
  const row = rowOf(route);
  if (!row) return route.name === ROUTES.NOT_FOUND ? route.params.path : null;
  const textOf = name => (PARAMS[name].write ?? String)(route.params[name]);
  const parts = row.parts.map(part =>
    paramIn(part) ? textOf(paramIn(part)) : part,
  );
  const query = row.optional
    .filter(name => route.params?.[name] != null)
    .map(name => `${name}=${textOf(name)}`);
  return `/${parts.join('/')}${query.length > 0 ? '?' : ''}${query.join('&')}`;
}

const chosenTab = ({state, params}) =>
  state?.routes[state.index ?? 0] ?? {
    name: params?.screen,
    params: params?.params,
  };

/** The address of the topmost screen that has one, or null. */
export const pathFromState = ({routes}) =>
  routes
    .map(route => pathOf(route.name === ROUTES.TABS ? chosenTab(route) : route))
    .findLast(Boolean) ?? null;

/** The params of an address that fits `row`, or null. An optional one that makes no sense is left out. */
function paramsFor(row, parts, query) {
  if (parts.length !== row.parts.length) return null;
  const params = {};
  for (const [i, part] of row.parts.entries()) {
    const name = paramIn(part);
    if (name) params[name] = PARAMS[name].read(parts[i]);
    if (name ? !params[name] : part !== parts[i]) return null;
  }
  for (const name of row.optional.filter(each => query.has(each))) {
    const value = PARAMS[name].read(query.get(name));
    if (value) params[name] = value;
  }
  return params;
}

const mayOpen = (state, row, params) =>
  Object.entries(params).every(
    ([name, value]) =>
      !PARAMS[name].isHere || PARAMS[name].isHere(state, value),
  ) &&
  (!row.allows || row.allows(state, params));

const partsOf = path =>
  path.split('?')[0].toLowerCase().split('/').filter(Boolean);

/** The screen over Sign In that has this address, if any. */
export const overSignInAt = path =>
  ROWS.find(
    ({name, pattern}) =>
      STACKS.signedOut.includes(name) && pattern === partsOf(path).join('/'),
  )?.name;

const WAYS_IN = [ROUTES.CREATE_ORGANISATION, ROUTES.PAIR_KIOSK];

const tabsOn = tab => ({name: ROUTES.TABS, state: {routes: [tab]}});

/** The stack that an address opens for whoever is signed in, or null if it opens nothing for them. */
export function routesAt(state, path) {
  const stack = selectStackName(state);
  const wayIn = WAYS_IN.find(name => name === overSignInAt(path));
  if (wayIn && stack === 'signedOut')
    return [{name: ROUTES.SIGN_IN}, {name: wayIn}];
  if (!ROLE_TABS[stack]) return [{name: STACKS[stack][0]}];
  const tabs = ROLE_TABS[stack]
    .filter(tab => !tab.needsClock || selectHasClock(state))
    .map(({name}) => name);

  const parts = partsOf(path);
  if (parts.length === 0 || wayIn) return [tabsOn({name: tabs[0]})];
  const query = new URLSearchParams(path.split('?')[1]);

  for (const row of ROWS) {
    const params = paramsFor(row, parts, query);
    if (!params || !mayOpen(state, row, params)) continue;
    const route = {name: row.name, params};
    if (tabs.includes(row.name)) return [tabsOn(route)];
    if (STACKS[stack].includes(row.name)) {
      const name = row.over.find(each => tabs.includes(each)) ?? tabs[0];
      return [tabsOn({name, params: row.view && {view: row.view}}), route];
    }
  }
  return null;
}

export const stateFromPath = (state, path) => ({
  routes: routesAt(state, path) ?? [
    ...routesAt(state, ''),
    {name: ROUTES.NOT_FOUND, params: {path}},
  ],
});

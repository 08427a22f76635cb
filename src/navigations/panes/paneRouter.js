import {StackRouter} from '@react-navigation/native';
import {ROUTES} from '@constants/routes';
import {isSameRoute} from '@hooks/usePane';
import {isWide} from '@hooks/useWide';

/** Screens that need the whole page. Any other opens beside the tab that it came from. */
const WHOLE_PAGE = [ROUTES.CLOCK_IN, ROUTES.FACE_ENROLMENT];

export const hasTabs = ({routes}) => routes[0].name === ROUTES.TABS;

/** Whether a wide window shows this stack as a list beside its detail. */
export const isSplit = state =>
  hasTabs(state) &&
  state.routes.length > 1 &&
  !state.routes.some(({name}) => WHOLE_PAGE.includes(name));

/** A stack whose tab can be used while a detail is open beside it. */
export default function PaneRouter(options) {
  const stack = StackRouter(options);
  const isBeside = state => isWide() && isSplit(state);
  const isFromList = ({routes}, {source}) =>
    source && !routes.some(({key}) => key === source);

  return {
    ...stack,

    // What the list opens takes the place of what it had opened, as a new screen with new state.
    getStateForAction(state, action, config) {
      const opens =
        action.type === 'NAVIGATE' &&
        action.payload.name !== ROUTES.TABS &&
        isBeside(state) &&
        isFromList(state, action);
      if (!opens) {
        return stack.getStateForAction(state, action, config);
      }
      const {name, params} = action.payload;
      const [tabs, detail] = state.routes;
      return isSameRoute(detail, name, params)
        ? {...state, index: 1, routes: [tabs, detail]}
        : stack.getStateForAction(
            {...state, index: 0, routes: [tabs]},
            action,
            config,
          );
    },

    // A stack would drop the detail unasked when the tab changes. `Panes` closes it, and a form may object.
    getStateForRouteFocus: (state, key) =>
      isBeside(state) ? state : stack.getStateForRouteFocus(state, key),
  };
}

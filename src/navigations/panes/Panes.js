import {StackActions} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {DETAIL, ROOMY_FROM, WIDTHS} from '@constants/layout';
import {ROUTES} from '@constants/routes';
import useWide from '@hooks/useWide';
import Pane from './Pane';
import {hasTabs, isSplit} from './paneRouter';
import SideNavigation from './SideNavigation';

// With large text, this much more room keeps each tab's name whole.
const MOST_SIDE_GROWTH = 1.15;

/** The chosen tab's route, once one has been chosen. */
const tabOf = ({state}) => state?.routes[state.index ?? 0];

/** Closes the detail when the list that it belongs to gives way to another. */
function useCloseWithList({routes: [tabs, detail]}, split, navigation) {
  const tab = tabOf(tabs);
  const list = `${tab?.name} ${tab?.params?.view}`;
  const opened = useRef(null);
  const key = split ? detail.key : null;
  useEffect(() => {
    const before = opened.current;
    opened.current = {key, list};
    if (key && before?.key === key && before.list !== list) {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [key, list, navigation]);
}

/**
 * A stack's screens, side by side where there is room. Each keeps its place in the tree at every
 * width, so resizing the window loses nothing.
 */
export default function Panes({state, descriptors, navigation}) {
  const wide = useWide();
  const {width, fontScale} = useWindowDimensions();
  const [tabs, detail] = state.routes;
  const hasSide = wide && hasTabs(state);
  const split = wide && isSplit(state);
  useCloseWithList(state, split, navigation);

  const sideWidth =
    width < ROOMY_FROM
      ? WIDTHS.rail
      : Math.round(
          WIDTHS.sideBar * Math.min(Math.max(fontScale, 1), MOST_SIDE_GROWTH),
        );
  const room = width - (hasSide ? sideWidth : 0);
  const detailWidth = Math.round(
    Math.min(Math.max(room * DETAIL.share, DETAIL.min), DETAIL.max),
  );

  function placeOf(index) {
    const isTop = index === state.index;
    if (!split) return {shown: isTop, width: room, alone: !hasTabs(state)};
    return index === 0
      ? {shown: true, width: room - detailWidth, detail}
      : {shown: isTop, width: detailWidth, beside: true, closes: index === 1};
  }

  function openTab(screen) {
    const params = tabs.state?.routes.find(({name}) => name === screen)?.params;
    navigation.navigate(ROUTES.TABS, {screen, params}, {pop: true});
  }

  return (
    <View style={styles.window}>
      {hasSide ? (
        <SideNavigation
          width={sideWidth}
          current={tabOf(tabs)?.name}
          onOpen={openTab}
        />
      ) : null}
      <View role="main" style={styles.window}>
        {state.routes.map(({key}, index) => (
          <Pane
            key={key}
            {...placeOf(index)}
            isFirst={index === 0}
            onEscape={descriptors[key].navigation.goBack}>
            {descriptors[key].render()}
          </Pane>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({window: {flex: 1, flexDirection: 'row'}});

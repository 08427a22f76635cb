import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {FlatList} from 'react-native';

const VIEWABLE = {itemVisiblePercentThreshold: 50};
const STEP_MS = 50;
const MOST_STEPS = 40;

/**
 * A FlatList that opens at the row whose id is in `placeRef`, and keeps its own top row there. So
 * a list that becomes a table, or a table a list, stays on the same person.
 */
export default function RowList({ref, placeRef, ...props}) {
  const list = useRef(null);
  useImperativeHandle(ref, () => list.current);
  const {data} = props;
  const [start] = useState(() =>
    placeRef.current ? data.findIndex(({id}) => id === placeRef.current) : -1,
  );
  // Rows of unknown height are measured only as they are drawn, so a far one is reached in steps.
  const [steps, setSteps] = useState(0);
  const [onViewableItemsChanged] = useState(() => ({viewableItems: [top]}) => {
    if (top) placeRef.current = top.index > 0 ? top.item.id : null;
  });

  useEffect(() => {
    if (start > 0 && steps < MOST_STEPS) {
      const timer = setTimeout(() => {
        if (start < list.current.props.data.length) {
          list.current.scrollToIndex({index: start, animated: false});
        }
      }, STEP_MS);
      return () => clearTimeout(timer);
    }
  }, [start, steps]);

  return (
    <FlatList
      {...props}
      ref={list}
      viewabilityConfig={VIEWABLE}
      onViewableItemsChanged={onViewableItemsChanged}
      onScrollToIndexFailed={({highestMeasuredFrameIndex: index}) => {
        // Any further, and rows could be passed unmeasured, which misplaces all that follow.
        if (index > 0) list.current.scrollToIndex({index, animated: false});
        setSteps(steps + 1);
      }}
    />
  );
}

import {createContext, useCallback, useRef} from 'react';
import {ScrollView} from 'react-native';

const GAP_ABOVE = 16;

/** Gives `reveal(view)`, which scrolls a view to the top of the nearest `Scroller`. */
export const RevealContext = createContext(() => {});

export default function Scroller(props) {
  const scroll = useRef(null);
  const reveal = useCallback(
    view =>
      view.measureLayout(scroll.current.getInnerViewRef(), (left, top) =>
        scroll.current?.scrollTo({y: Math.max(0, top - GAP_ABOVE)}),
      ),
    [],
  );
  return (
    <RevealContext value={reveal}>
      <ScrollView ref={scroll} {...props} />
    </RevealContext>
  );
}

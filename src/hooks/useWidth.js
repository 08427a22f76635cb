import {useCallback, useState} from 'react';

/** A view's width, and the `onLayout` that measures it. A hidden view keeps the width that it had. */
export default function useWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback(
    ({nativeEvent: {layout}}) => layout.width > 0 && setWidth(layout.width),
    [],
  );
  return [width, onLayout];
}

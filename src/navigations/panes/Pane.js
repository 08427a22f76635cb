import {useEffect, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import makeStyles from '@hooks/makeStyles';
import {PaneContext} from '@hooks/usePane';
import {focusInto, isOwnKey, rememberFocus} from '@utils/focus';

/** One screen of the stack. It takes the focus when it opens, and hands it back when it closes. */
export default function Pane({
  shown,
  width,
  alone,
  beside,
  closes,
  detail,
  isFirst,
  onEscape,
  children,
}) {
  const styles = useStyles();
  const view = useRef(null);
  const [restoreFocus] = useState(rememberFocus);
  const place = useMemo(
    () => ({width, alone, closes, detail}),
    [width, alone, closes, detail],
  );

  useEffect(() => {
    if (!isFirst) {
      focusInto(view.current);
      return restoreFocus;
    }
  }, [isFirst, restoreFocus]);

  // Dialogs close as the key comes up. Were this on its way down, it would close the question that it raises.
  function onKeyUp(event) {
    if (event.key === 'Escape' && beside && isOwnKey(event)) {
      event.stopPropagation();
      onEscape();
    }
  }

  return (
    <View
      ref={view}
      tabIndex={-1}
      aria-hidden={!shown}
      onKeyUp={onKeyUp}
      style={[
        styles.pane,
        beside ? [styles.beside, {width}] : styles.fill,
        !shown && styles.hidden,
      ]}>
      <PaneContext value={place}>{children}</PaneContext>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  pane: {outlineWidth: 0, outlineStyle: 'solid', backgroundColor: colors.page},
  fill: {flex: 1},
  beside: {borderLeftWidth: 1, borderLeftColor: colors.divider},
  hidden: {display: 'none'},
}));

import {useEffect, useRef, useState} from 'react';
import {KeyboardAvoidingView, Modal, StyleSheet, View} from 'react-native';
import {WIDTHS} from '@constants/layout';
import makeStyles from '@hooks/makeStyles';
import {focusFirstField, rememberFocus} from '@utils/focus';

/** What a sheet is on a wide window. The keyboard's focus stays in it, and goes back when it closes. */
export default function Dialog({label, locked, tall, onClose, children}) {
  const styles = useStyles();
  const panel = useRef(null);
  const [restoreFocus] = useState(rememberFocus);
  useEffect(() => restoreFocus, [restoreFocus]);
  const dismiss = () => locked || onClose();

  return (
    <Modal
      transparent
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onShow={() => focusFirstField(panel.current)}
      onRequestClose={dismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismiss}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.panel, tall && styles.tall]}>
          <View ref={panel} style={styles.content}>
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  panel: {
    width: WIDTHS.dialog,
    maxWidth: '94%',
    maxHeight: '88%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  tall: {height: 640},
  content: {flexGrow: 1, flexShrink: 1, paddingTop: space.gutter},
}));

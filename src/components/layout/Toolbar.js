import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

/** True in the line of controls under a broad screen's title. */
export const ToolbarContext = createContext(false);

/** The style of a control that fills its line on a phone, and shares it in a toolbar. */
export const useToolbarSize = () => useContext(ToolbarContext) && styles.shared;

const styles = StyleSheet.create({
  shared: {flexGrow: 1, flexBasis: 260, maxWidth: 320},
});

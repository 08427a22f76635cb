import {AccessibilityInfo} from 'react-native';

/** Has a screen reader speak something that appeared without taking the focus. */
export const announce = text =>
  AccessibilityInfo.announceForAccessibility(text);

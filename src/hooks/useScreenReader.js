import {useEffect, useState} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Whether a screen reader is known to be running. */
export default function useScreenReader() {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => {
    // A browser can't tell, and always says yes.
    if (Platform.OS === 'web') return;
    AccessibilityInfo.isScreenReaderEnabled().then(setIsOn, () => {});
  }, []);
  return isOn;
}

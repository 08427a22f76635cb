import {Platform} from 'react-native';
import DeviceInfo from 'react-native-device-info';

/** What support asks for. None of it identifies a phone. */
export const info = {
  platform: Platform.OS,
  appVersion: DeviceInfo.getVersion(),
  buildNumber: DeviceInfo.getBuildNumber(),
  model: DeviceInfo.getModel(),
  systemName: DeviceInfo.getSystemName(),
  systemVersion: DeviceInfo.getSystemVersion(),
};

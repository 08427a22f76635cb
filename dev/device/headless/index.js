import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {TextInput, View} from 'react-native';
import {fakePhoto} from '../../face/fakeMatcher.js';
import {createCommonParts} from '../common.js';
import {openControls} from '../controls.js';
import {deviceError} from '../deviceError.js';

const RESULTS = {
  enrolled: {score: 0.97},
  other: {score: 0.11},
  printed: {score: 0.97, turned: false},
  noFace: {problem: 'no_face'},
};

// Its photos are for the fake matcher, so `camera` may also be any `fakePhoto` result.
// The head turns after the first photo.
function createCamera({controls, photos}) {
  return function Camera({ref, style, onReady}) {
    const taken = useRef(0);
    const tellReady = useEffectEvent(() => onReady?.());
    useEffect(() => void tellReady(), []);
    useImperativeHandle(ref, () => ({
      async capture() {
        const {camera} = controls.get();
        const result = typeof camera === 'string' ? RESULTS[camera] : camera;
        if (!result) {
          throw deviceError('camera_failed');
        }
        const turned = taken.current++ > 0;
        return photos.addToCache(fakePhoto({turned, ...result}));
      },
    }));
    return <View style={style} />;
  };
}

function DatePicker({value, onChange, label}) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

// The real chart, loaded only by the few tests that draw it.
function BarChart(props) {
  const charts = require('react-native-gifted-charts');
  return <charts.BarChart {...props} />;
}

/** A phone for Jest, with lists of the files it shared and the settings pages it opened. */
export function createHeadlessPhone({
  language = 'en',
  country = 'GB',
  timeZone = 'UTC',
  uses24Hour = false,
  clock,
  fetch,
  findSites,
}) {
  const disk = {};
  const controls = openControls(disk);
  const shared = [];
  const openedSettings = [];
  const common = createCommonParts({
    controls,
    disk,
    clock,
    fetch,
    findSites,
    onNotification() {},
    onOpenSettings: page => void openedSettings.push(page),
  });

  const device = {
    ...common,
    locale: {
      language: () => language,
      country: () => country,
      timeZone: () => timeZone,
      uses24Hour: () => uses24Hour,
    },
    share: {
      async file(file) {
        shared.push(file);
        return true;
      },
      async clear() {},
    },
    passkeys: {
      supported: () => false,
      create: () => Promise.reject(deviceError('passkey_failed')),
      get: () => Promise.reject(deviceError('passkey_failed')),
    },
    Camera: createCamera({controls, photos: common.photos}),
    Map: null,
    DatePicker,
    BarChart,
  };
  return {device, controls, disk, shared, openedSettings};
}

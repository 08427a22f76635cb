import {
  Fragment,
  memo,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {Platform} from 'react-native';
import MapView, {Circle, Marker} from 'react-native-maps';
import {regionAround} from './mapRegion';

const TILES_TIMEOUT_MS = 15000;
// About ten metres, so that a form may round what was picked.
const SAME_PLACE_DEGREES = 0.0001;

const toCoordinate = ({lat, lng}) => ({latitude: lat, longitude: lng});
const isSamePlace = (a, b) =>
  Math.abs(a.lat - b.lat) < SAME_PLACE_DEGREES &&
  Math.abs(a.lng - b.lng) < SAME_PLACE_DEGREES;

/** No map reports a tile error, but Google's does report success. Gives that handler. */
function useTilesTimeout(onFail) {
  const [loaded, setLoaded] = useState(Platform.OS !== 'android');
  const fail = useEffectEvent(() => onFail?.());
  useEffect(() => {
    if (loaded) return;
    const timer = setTimeout(() => fail(), TILES_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loaded]);
  return () => setLoaded(true);
}

// Each punch redraws the map, which may show hundreds of people who haven't moved.
const PersonMarker = memo(function PersonMarker({
  lat,
  lng,
  name,
  warning,
  color,
}) {
  return (
    <Marker
      coordinate={toCoordinate({lat, lng})}
      title={name}
      description={warning}
      pinColor={color}
      zIndex={1}
    />
  );
});

/**
 * Sites with their radius, and people, on Apple's or Google's map. With `onPick`,
 * a tap or a dragged pin gives `{lat, lng}`.
 */
export default function SiteMap({
  style,
  sites = [],
  people = [],
  colors,
  dark,
  onPick,
  onSitePress,
  onFail,
}) {
  const map = useRef(null);
  const picked = useRef(null);
  const [ready, setReady] = useState(false);
  const onMapLoaded = useTilesTimeout(onFail);
  const region = regionAround([...sites, ...people]);

  // The view follows who and what is shown, but not each step a person takes, nor
  // a pin that was just placed by hand: it would jump from under the finger.
  const subjects = JSON.stringify([
    sites.map(({lat, lng, radiusM}) => [lat, lng, radiusM]),
    people.map(({id}) => id).sort(),
  ]);
  const showAll = useEffectEvent(() => {
    const pin = picked.current;
    picked.current = null;
    if (pin && sites.some(site => isSamePlace(site, pin))) return;
    if (region) map.current.animateToRegion(region);
  });
  useEffect(() => {
    if (ready) showAll();
  }, [ready, subjects]);

  const pick =
    onPick &&
    (({nativeEvent: {coordinate}}) => {
      picked.current = {lat: coordinate.latitude, lng: coordinate.longitude};
      onPick(picked.current);
    });
  const scheme = dark ? 'dark' : 'light';

  return (
    <MapView
      // Google's map reads its colour scheme only when it is created.
      key={scheme}
      ref={map}
      style={style}
      initialRegion={region}
      userInterfaceStyle={scheme}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={() => setReady(true)}
      onMapLoaded={onMapLoaded}
      onPress={pick}
      onPoiClick={pick}>
      {sites.map((site, index) => (
        <Fragment key={site.id ?? index}>
          <Circle
            center={toCoordinate(site)}
            radius={site.radiusM}
            strokeColor={colors.stroke}
            strokeWidth={2}
            fillColor={colors.fill}
          />
          <Marker
            coordinate={toCoordinate(site)}
            title={site.name}
            pinColor={colors.stroke}
            draggable={Boolean(onPick)}
            onDragEnd={pick}
            onCalloutPress={onSitePress && (() => onSitePress(site.id))}
          />
        </Fragment>
      ))}
      {people.map(person => (
        <PersonMarker key={`${person.id} ${person.color}`} {...person} />
      ))}
    </MapView>
  );
}

import {Fragment, useEffect, useEffectEvent, useRef, useState} from 'react';
import {Platform} from 'react-native';
import MapView, {Circle, Marker} from 'react-native-maps';
import {isLike, regionAround} from './mapRegion';

const TILES_TIMEOUT_MS = 15000;
// About ten metres, so that a form may round what was picked.
const SAME_PLACE_DEGREES = 0.0001;

// Apple's map centres a drawn marker by itself.
const CENTRE = {x: 0.5, y: 0.5};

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

/**
 * Sites with their radius on Apple's or Google's map, whose view holds them and the `people`. Those
 * are drawn as `marks`: `{key, lat, lng, title, detail, picture}`. `onView` gets `{lat, lng, latSpan}`
 * whenever the view comes to rest, and null when it goes to show everything. With
 * `onPick`, a tap or a dragged pin gives `{lat, lng}`.
 */
export default function SiteMap({
  style,
  sites = [],
  people = [],
  marks = [],
  colors,
  dark,
  onPick,
  onSitePress,
  onView,
  onFail,
}) {
  const map = useRef(null);
  const picked = useRef(null);
  const framed = useRef(null);
  const [ready, setReady] = useState(false);
  const onMapLoaded = useTilesTimeout(onFail);
  const region = regionAround([...sites, ...people]);

  // The view follows who and what is shown, but not each step a person takes, nor a pin that was
  // just placed by hand, nor one more person among the rest: it would jump from under the finger.
  const places = JSON.stringify(
    sites.map(({lat, lng, radiusM}) => [lat, lng, radiusM]),
  );
  const who = String(people.map(({id}) => id).sort());
  const showAll = useEffectEvent(() => {
    const [pin, last] = [picked.current, framed.current];
    picked.current = null;
    if (!region || (last?.places === places && isLike(last.region, region)))
      return;
    framed.current = {places, region};
    if (pin && sites.some(site => isSamePlace(site, pin))) return;
    // Apple's map doesn't tell of its first view, nor of a jump too far to animate.
    onView?.(null);
    map.current.animateToRegion(region);
  });
  useEffect(() => {
    if (ready) showAll();
  }, [ready, places, who]);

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
      onMapReady={() => {
        setReady(true);
        onView?.(null);
      }}
      onMapLoaded={onMapLoaded}
      onRegionChangeComplete={({latitude, longitude, latitudeDelta}) =>
        onView?.({lat: latitude, lng: longitude, latSpan: latitudeDelta})
      }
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
      {marks.map(({key, title, detail, picture, ...place}) => (
        <Marker
          key={key}
          coordinate={toCoordinate(place)}
          anchor={CENTRE}
          title={title}
          description={detail}
          zIndex={1}>
          {picture}
        </Marker>
      ))}
    </MapView>
  );
}

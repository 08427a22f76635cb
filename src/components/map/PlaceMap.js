import {StyleSheet} from 'react-native';
import useTheme from '@hooks/useTheme';
import {useDevice} from '@providers/RuntimeProvider';
import MapFrame from './MapFrame';
import Plot from './Plot';

/**
 * `sites` and `people` on the phone's street map, or on our own plot where there is none or
 * `streets` is off. `empty` takes the place of a plot that would have nothing on it.
 */
export default function PlaceMap({streets = true, empty, style, ...props}) {
  const {Map: StreetMap} = useDevice();
  const {colors, dark} = useTheme();
  const hasPlaces = props.sites.length > 0 || props.people?.length > 0;
  const plot = hasPlaces ? <Plot {...props} /> : empty;

  return (
    <MapFrame style={style}>
      {StreetMap && streets ? (
        <StreetMap
          {...props}
          dark={dark}
          colors={{stroke: colors.brandText, fill: colors.siteArea}}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        plot
      )}
    </MapFrame>
  );
}

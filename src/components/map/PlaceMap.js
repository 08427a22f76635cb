import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import makeStyles from '@hooks/makeStyles';
import useTheme from '@hooks/useTheme';
import {useDevice} from '@providers/RuntimeProvider';
import {selectOffline} from '@redux/selectors';
import Plot from './Plot';

/**
 * `sites` and `people` on the phone's street map, or on our own plot when there is no such map
 * or no tiles for it. `empty` takes the place of a plot that would have nothing on it.
 */
export default function PlaceMap({empty, onFail, style, ...props}) {
  const {t} = useTranslation();
  const {Map: StreetMap} = useDevice();
  const {colors, dark} = useTheme();
  const styles = useStyles();
  const offline = useSelector(selectOffline);
  const [tilesFailed, setTilesFailed] = useState(false);
  const hasPlaces = props.sites.length > 0 || props.people?.length > 0;
  const plot = hasPlaces ? <Plot {...props} /> : empty;

  return (
    <View
      role="group"
      aria-label={t('team.map.label')}
      style={[styles.frame, style]}>
      {StreetMap && !offline && !tilesFailed ? (
        <StreetMap
          {...props}
          dark={dark}
          colors={{stroke: colors.brandText, fill: colors.siteArea}}
          onFail={onFail ?? (() => setTilesFailed(true))}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        plot
      )}
    </View>
  );
}

const useStyles = makeStyles(({washes, radius}) => ({
  frame: {
    minHeight: 220,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: washes.blue,
  },
}));

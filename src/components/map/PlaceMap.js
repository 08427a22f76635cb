import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import makeStyles from '@hooks/makeStyles';
import {useDevice} from '@providers/RuntimeProvider';
import {selectOffline} from '@redux/selectors';
import Plot from './Plot';
import Streets from './Streets';

// Until it has been measured.
const USUAL_SIZE = {width: 337, height: 220};

/**
 * `sites` and `people` on the phone's street map, or on our own plot when there is no such map
 * or no tiles for it. `empty` takes the place of a plot that would have nothing on it.
 */
export default function PlaceMap({empty, onFail, style, ...props}) {
  const {t} = useTranslation();
  const hasStreets = Boolean(useDevice().Map);
  const styles = useStyles();
  const offline = useSelector(selectOffline);
  const [tilesFailed, setTilesFailed] = useState(false);
  const [size, setSize] = useState(USUAL_SIZE);
  const hasPlaces = props.sites.length > 0 || props.people?.length > 0;
  const plot = hasPlaces ? <Plot {...props} size={size} /> : empty;

  return (
    <View
      role="group"
      aria-label={t('team.map.label')}
      // A screen that is out of sight measures as nothing.
      onLayout={({nativeEvent: {layout}}) => layout.width && setSize(layout)}
      style={[styles.frame, style]}>
      {hasStreets && !offline && !tilesFailed ? (
        <Streets
          {...props}
          size={size}
          onFail={onFail ?? (() => setTilesFailed(true))}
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

import {View} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

const WIDTH = 124;
const HEIGHT = 22;
// A name's touch target reaches up over its pin.
const ABOVE = 28;
const LEAST_BELOW = 20;

/** Where each name goes: on its circle's lower edge, unless another name is already there. */
function placeNames(sites, view) {
  const placed = [];
  for (const site of sites.filter(({name}) => name)) {
    const {x, y} = view.pointOf(site);
    const below = view.lengthOf(site.radiusM) - HEIGHT / 2;
    const top = y + Math.max(below, LEAST_BELOW);
    const left = Math.min(Math.max(x - WIDTH / 2, 0), view.width - WIDTH);
    const isCovered = other =>
      Math.abs(other.left - left) < WIDTH &&
      Math.abs(other.top - top) < HEIGHT + ABOVE;
    if (!placed.some(isCovered)) placed.push({site, left, top});
  }
  return placed;
}

export default function SiteNames({view, sites, onPress}) {
  const styles = useStyles();
  const Target = onPress ? Touchable : View;
  return placeNames(sites, view).map(({site, left, top}) => (
    <Target
      key={site.id}
      onPress={onPress && (() => onPress(site.id))}
      style={[styles.target, {left, top: top - ABOVE}]}>
      <View style={styles.tag}>
        <Text variant="chip" numberOfLines={1} allowFontScaling={false}>
          {site.name}
        </Text>
      </View>
    </Target>
  ));
}

const useStyles = makeStyles(({colors, space, radius, shadow}) => ({
  target: {
    position: 'absolute',
    width: WIDTH,
    paddingTop: ABOVE,
    alignItems: 'center',
  },
  tag: {
    ...shadow,
    maxWidth: '100%',
    minHeight: HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));

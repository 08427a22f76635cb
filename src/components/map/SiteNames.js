import {View} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

const WIDTH = 124;
const HEIGHT = 22;
// A name's touch target reaches up over its pin.
const ABOVE = 28;
const LEAST_BELOW = 20;
const GAP = 12;

/**
 * Where each name goes: on its circle's lower edge, or else above its pin. With both places
 * taken, it joins the name that is in its way.
 */
function placeNames(sites, view) {
  const tags = [];
  for (const site of sites.filter(({name}) => name)) {
    const {x, y} = view.pointOf(site);
    const left = Math.min(Math.max(x - WIDTH / 2, 0), view.width - WIDTH);
    const below =
      y + Math.max(view.lengthOf(site.radiusM) - HEIGHT / 2, LEAST_BELOW);
    const above = Math.max(y - ABOVE - HEIGHT - GAP, 0);
    const tagAt = top =>
      tags.find(
        tag =>
          Math.abs(tag.left - left) < WIDTH &&
          Math.abs(tag.top - top) < HEIGHT + ABOVE,
      );
    const top = [below, above].find(each => !tagAt(each));
    if (top === undefined) tagAt(below).others.push(site);
    else tags.push({site, left, top, others: []});
  }
  return tags;
}

export default function SiteNames({view, sites, onPress}) {
  const styles = useStyles();
  const Target = onPress ? Touchable : View;
  return placeNames(sites, view).map(({site, left, top, others}) => (
    <Target
      key={site.id}
      onPress={onPress && (() => onPress(site.id))}
      style={[styles.target, {left, top: top - ABOVE}]}>
      <View style={styles.tag}>
        <Text
          variant="chip"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.name}>
          {site.name}
        </Text>
        {others.length > 0 ? (
          <Text variant="chip" color="secondary" allowFontScaling={false}>
            {`+${others.length}`}
          </Text>
        ) : null}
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
  name: {flexShrink: 1},
  tag: {
    ...shadow,
    maxWidth: '100%',
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));

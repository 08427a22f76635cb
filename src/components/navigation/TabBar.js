import {useTranslation} from 'react-i18next';
import {Platform, View, useWindowDimensions} from 'react-native';
import CountBadge from '@components/badges/CountBadge';
import Touchable from '@components/buttons/Touchable';
import Icon from '@components/icons/Icon';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

// At the usual text size, the room that tabs need on average, and to be all the same width.
const LEAST_ROOM = 68;
const EVEN_FROM = 78;
const MOST_GROWTH = 1.3;

/** Labels follow the phone's text size only as far as they stay whole. */
function useLabelFit(tabs) {
  const {width, fontScale} = useWindowDimensions();
  const room = width / tabs;
  const maxGrowth = Math.min(Math.max(room / LEAST_ROOM, 1), MOST_GROWTH);
  return {maxGrowth, even: room >= EVEN_FROM * Math.min(fontScale, maxGrowth)};
}

// VoiceOver knows no "tablist", and counts the tabs only inside a "tabbar".
const TAB_LIST = Platform.select({
  ios: {accessibilityRole: 'tabbar'},
  default: {role: 'tablist'},
});

export default function TabBar({state, descriptors, navigation, insets}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {maxGrowth, even} = useLabelFit(state.routes.length);

  function open(route, selected) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!selected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View {...TAB_LIST} style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const {title, tabBarIconName, tabBarBadge} =
          descriptors[route.key].options;
        const selected = index === state.index;
        const color = selected ? 'brandText' : 'secondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={selected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            aria-label={
              tabBarBadge
                ? t('common.withWaiting', {label: title, number: tabBarBadge})
                : title
            }
            onPress={() => open(route, selected)}
            style={[styles.tab, even && styles.even]}>
            <View style={[styles.icon, selected && styles.selected]}>
              <Icon name={tabBarIconName} color={color} />
            </View>
            <Text
              variant="small"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxGrowth}>
              {title}
            </Text>
            <CountBadge count={tabBarBadge} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors, washes, radius}) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.plain,
  },
  tab: {flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingVertical: 6},
  even: {flexBasis: 0},
  icon: {width: 48, height: 30, alignItems: 'center', justifyContent: 'center'},
  selected: {borderRadius: radius.round, backgroundColor: washes.blue},
  badge: {position: 'absolute', top: 3, left: '50%', marginLeft: 6},
}));

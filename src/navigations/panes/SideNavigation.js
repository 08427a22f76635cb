import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import Avatar from '@components/badges/Avatar';
import CountBadge from '@components/badges/CountBadge';
import Touchable from '@components/buttons/Touchable';
import Icon from '@components/icons/Icon';
import Logo from '@components/icons/Logo';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import {WIDTHS} from '@constants/layout';
import {PINNED_GROWTH} from '@constants/type';
import makeStyles from '@hooks/makeStyles';
import {selectMe, selectOrg} from '@redux/selectors';
import useRoleTabs from '../useRoleTabs';

function Item({tab: {title, icon, badge}, chosen, isRail, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-current={chosen ? 'page' : undefined}
      accessibilityState={{selected: chosen}}
      aria-label={
        badge ? t('common.withWaiting', {label: title, number: badge}) : title
      }
      onPress={onPress}
      style={[styles.item, isRail && styles.stacked]}>
      <Icon name={icon} size={22} color={chosen ? 'brandText' : 'secondary'} />
      <Text
        variant={isRail ? 'small' : 'value'}
        color={chosen ? 'text' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={isRail ? 1 : PINNED_GROWTH}
        style={!isRail && styles.fill}>
        {title}
      </Text>
      <CountBadge count={badge} style={isRail && styles.corner} />
    </Touchable>
  );
}

function Nameplate({picture, name, detail, isRail}) {
  const styles = useStyles();
  return (
    <Row gap="md" style={[styles.plate, isRail && styles.centred]}>
      {picture}
      {isRail ? null : (
        <View style={styles.fill}>
          <Text
            variant="strong"
            numberOfLines={2}
            maxFontSizeMultiplier={PINNED_GROWTH}>
            {name}
          </Text>
          {detail ? (
            <Text
              variant="caption"
              color="secondary"
              maxFontSizeMultiplier={PINNED_GROWTH}>
              {detail}
            </Text>
          ) : null}
        </View>
      )}
    </Row>
  );
}

/** The tabs, down the side of a wide window, between whose clock this is and who is signed in. */
export default function SideNavigation({width, current, onOpen}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabs = useRoleTabs();
  const orgName = useSelector(state => selectOrg(state).name);
  const me = useSelector(selectMe);
  const isRail = width < WIDTHS.sideBar;

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {width, paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <Nameplate picture={<Logo size={32} />} name={orgName} isRail={isRail} />
      <ScrollView
        contentContainerStyle={[styles.items, isRail && styles.tight]}>
        {tabs.map(tab => (
          <Item
            key={tab.name}
            tab={tab}
            chosen={tab.name === (current ?? tabs[0].name)}
            isRail={isRail}
            onPress={() => onOpen(tab.name)}
          />
        ))}
      </ScrollView>
      <Nameplate
        picture={<Avatar user={me} size={32} />}
        name={me.name}
        detail={t(`roles.names.${me.role}`)}
        isRail={isRail}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  bar: {
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.card,
  },
  plate: {minHeight: 72, paddingHorizontal: space.gutter},
  centred: {justifyContent: 'center'},
  fill: {flex: 1},
  items: {gap: space.xs, padding: space.md, paddingTop: space.xs},
  tight: {paddingHorizontal: space.xs},
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: space.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  stacked: {
    flexDirection: 'column',
    gap: 2,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
  },
  corner: {position: 'absolute', top: space.xs, left: '50%', marginLeft: 6},
}));

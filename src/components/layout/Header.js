import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import Button from '@components/buttons/Button';
import IconButton from '@components/buttons/IconButton';
import Text from '@components/text/Text';
import {HEADER_HEIGHTS} from '@constants/layout';
import {PINNED_GROWTH} from '@constants/type';
import makeStyles from '@hooks/makeStyles';
import usePane from '@hooks/usePane';
import useWide from '@hooks/useWide';

// From this width of pane on, an action shows its label.
const LABELS_FROM = 700;

/** The way back, for a screen that lies on top of another in a stack. */
function useGoBack() {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const onTop = state?.type === 'stack' && state.routes[0].key !== route.key;
  return onTop ? navigation.goBack : null;
}

export default function Header({title, subtitle, onBack, actions = []}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  const back = onBack === undefined ? goBack : onBack;
  const wide = useWide();
  const {width, closes} = usePane();
  const {fontScale} = useWindowDimensions();
  const isClose = closes && onBack === undefined;
  const hasArrow = back && !isClose;
  const shown = actions.filter(Boolean);
  const hasLabels = wide && width / fontScale >= LABELS_FROM;
  return (
    <View
      style={[
        styles.header,
        wide && styles.tall,
        hasLabels && styles.labelled,
      ]}>
      {hasArrow ? (
        <IconButton
          icon="chevron-left"
          size={30}
          label={t('common.back')}
          onPress={back}
        />
      ) : null}
      <View style={[styles.titles, !hasArrow && styles.first]}>
        {title ? (
          <Text variant="title" role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={PINNED_GROWTH}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {shown.map(action =>
        hasLabels ? (
          <Button key={action.label} kind="link" {...action} />
        ) : (
          <IconButton key={action.label} {...action} />
        ),
      )}
      {isClose ? (
        <IconButton
          icon="close"
          color="secondary"
          label={t('common.close')}
          onPress={back}
        />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHTS.phone,
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  tall: {minHeight: HEADER_HEIGHTS.wide},
  labelled: {columnGap: space.sm},
  titles: {flex: 1, paddingVertical: space.sm, paddingRight: space.sm},
  first: {paddingLeft: space.gutter - space.xs},
}));

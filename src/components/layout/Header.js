import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import IconButton from '@components/buttons/IconButton';
import Text from '@components/text/Text';
import {PINNED_GROWTH} from '@constants/type';
import makeStyles from '@hooks/makeStyles';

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
  return (
    <View style={styles.header}>
      {back ? (
        <IconButton
          icon="chevron-left"
          size={30}
          label={t('common.back')}
          onPress={back}
        />
      ) : null}
      <View style={[styles.titles, !back && styles.first]}>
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
      {actions.filter(Boolean).map(action => (
        <IconButton key={action.label} {...action} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  titles: {flex: 1, paddingVertical: space.sm, paddingRight: space.sm},
  first: {paddingLeft: space.gutter - space.xs},
}));

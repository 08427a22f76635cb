import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import Avatar from '@components/badges/Avatar';
import Button from '@components/buttons/Button';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import {PINNED_GROWTH} from '@constants/type';
import makeStyles from '@hooks/makeStyles';

/** Says, under every screen of a visit, whose it is, and ends it with one tap. */
export default function VisitFrame({user, onDone, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inner = useMemo(() => ({...insets, bottom: 0}), [insets]);
  return (
    <View style={styles.fill}>
      <SafeAreaInsetsContext.Provider value={inner}>
        <View style={styles.fill}>{children}</View>
      </SafeAreaInsetsContext.Provider>
      <Row gap="md" style={[styles.bar, {paddingBottom: insets.bottom + 8}]}>
        <Avatar user={user} size={36} />
        <Text
          variant="strong"
          color="onBrand"
          numberOfLines={1}
          maxFontSizeMultiplier={PINNED_GROWTH}
          style={styles.fill}>
          {user.name}
        </Text>
        <Button
          icon="exit-to-app"
          label={t('kiosk.visit.finish')}
          onPress={onDone}
        />
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  fill: {flex: 1},
  bar: {
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    backgroundColor: colors.stop,
  },
}));

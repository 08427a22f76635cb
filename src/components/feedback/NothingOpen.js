import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '@components/icons/Icon';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';

/** Keeps the place beside a list where its detail will open. */
export default function NothingOpen() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.place}>
      <Icon name="dock-right" size={32} color="placeholder" />
      <Text variant="note" color="secondary" center>
        {t('desk.nothingOpen')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  place: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
}));

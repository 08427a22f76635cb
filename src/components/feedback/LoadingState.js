import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useTheme from '@hooks/useTheme';

export default function LoadingState({text}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const label = text ?? t('common.loading');
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.brandText} />
      <Text role="status" variant="note" color="secondary" center>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
}));

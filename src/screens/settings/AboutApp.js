import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Logo from '@components/icons/Logo';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import {useDevice} from '@providers/RuntimeProvider';

/** What support asks for. */
export default function AboutApp() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {appVersion, buildNumber, model, systemName, systemVersion} =
    useDevice().info;
  return (
    <View style={styles.about}>
      <Logo size={32} />
      <Text selectable variant="caption" color="secondary" center>
        {t('settings.version', {appVersion, buildNumber})}
        {`\n${model} · ${systemName} ${systemVersion}`}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  about: {alignItems: 'center', gap: space.sm, paddingVertical: space.md},
}));

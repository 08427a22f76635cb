import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import makeStyles from '@hooks/makeStyles';

export default function MapFrame({style, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="group"
      aria-label={t('team.map.label')}
      style={[styles.frame, style]}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  frame: {
    minHeight: 220,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
}));

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '@components/icons/Icon';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';

/** How long one square of the grid is, and which way north lies. */
export default function Scale({view}) {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  return (
    <>
      <View aria-hidden style={styles.scale}>
        <Text variant="chip" color="secondary" allowFontScaling={false}>
          {f.distance(view.stepM)}
        </Text>
        <View style={[styles.bar, {width: view.lengthOf(view.stepM)}]} />
      </View>
      <View aria-hidden style={styles.north}>
        <Icon name="navigation" size={14} color="secondary" />
        <Text variant="chip" color="secondary" allowFontScaling={false}>
          {t('team.map.north')}
        </Text>
      </View>
    </>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  scale: {position: 'absolute', left: space.md, bottom: 10},
  bar: {
    height: 5,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.secondary,
  },
  north: {position: 'absolute', top: 10, right: 10, alignItems: 'center'},
}));

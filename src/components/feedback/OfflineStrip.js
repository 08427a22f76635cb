import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Icon from '@components/icons/Icon';
import Text from '@components/text/Text';
import {PINNED_GROWTH} from '@constants/type';
import makeStyles from '@hooks/makeStyles';
import {selectOffline} from '@redux/selectors';

export default function OfflineStrip({text}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const offline = useSelector(selectOffline);
  return offline ? (
    <View accessible role="status" aria-live="polite" style={styles.strip}>
      <Icon name="cloud-off-outline" size={18} color="onTone" />
      <Text
        variant="note"
        color="onTone"
        maxFontSizeMultiplier={PINNED_GROWTH}
        style={styles.text}>
        {text ?? t('common.offline')}
      </Text>
    </View>
  ) : null;
}

const useStyles = makeStyles(({tones, space}) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
    backgroundColor: tones.yellow,
  },
  text: {flex: 1},
}));

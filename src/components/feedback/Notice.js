import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import IconButton from '@components/buttons/IconButton';
import Touchable from '@components/buttons/Touchable';
import Icon from '@components/icons/Icon';
import IconDisc from '@components/icons/IconDisc';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useAnnouncement from '@hooks/useAnnouncement';
import useTheme from '@hooks/useTheme';

const ICONS = {
  green: 'check',
  yellow: 'alert-outline',
  coral: 'exclamation-thick',
};

/**
 * A tinted message in the flow of a screen, with at most one way to act on it. With a `role`,
 * alert or status, it is also spoken: a phone's screen reader ignores the role itself. A
 * `large` one is read from arm's length.
 */
export default function Notice({
  tone = 'blue',
  icon = ICONS[tone] ?? 'information-variant',
  title,
  text,
  action,
  onDismiss,
  large,
  style,
  children,
  ...props
}) {
  const {t} = useTranslation();
  const {washes} = useTheme();
  const styles = useStyles();
  useAnnouncement(props.role && [title, text].filter(Boolean).join('. '));
  return (
    <View
      style={[
        styles.notice,
        onDismiss && !title && styles.besideClose,
        {backgroundColor: washes[tone]},
        style,
      ]}
      {...props}>
      <IconDisc icon={icon} tone={tone} size={28} />
      <View style={styles.texts}>
        {title ? (
          <Text
            variant={large ? 'title' : 'strong'}
            style={onDismiss && styles.titleBesideClose}>
            {title}
          </Text>
        ) : null}
        {text ? <Text variant={large ? 'body' : 'note'}>{text}</Text> : null}
        {children}
        {action ? (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={[
              styles.action,
              !(title || text || children) && styles.alone,
            ]}>
            <Text variant="strong" style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="arrow-right" size={18} />
          </Touchable>
        ) : null}
      </View>
      {onDismiss ? (
        <IconButton
          icon="close"
          size={20}
          color="secondary"
          label={t('clock.news.dismiss', {title})}
          onPress={onDismiss}
          style={styles.close}
        />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({space, radius}) => ({
  notice: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
  },
  besideClose: {paddingRight: space.touch - space.md},
  titleBesideClose: {paddingRight: space.touch - 2 * space.md},
  close: {position: 'absolute', top: 0, right: 0},
  texts: {flex: 1, justifyContent: 'center', gap: 2},
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: space.touch,
    paddingVertical: space.md,
    marginTop: -space.sm,
    marginBottom: -space.md,
  },
  alone: {marginTop: -space.md},
  actionLabel: {flexShrink: 1, textDecorationLine: 'underline'},
}));

import {View} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import Icon from '@components/icons/Icon';
import IconDisc from '@components/icons/IconDisc';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useTheme from '@hooks/useTheme';

const ICONS = {
  green: 'check',
  yellow: 'alert-outline',
  coral: 'exclamation-thick',
};

/** A tinted message in the flow of a screen, with at most one way to act on it. */
export default function Notice({
  tone = 'blue',
  icon = ICONS[tone] ?? 'information-variant',
  title,
  text,
  action,
  style,
  children,
  ...props
}) {
  const {washes} = useTheme();
  const styles = useStyles();
  return (
    <View
      style={[styles.notice, {backgroundColor: washes[tone]}, style]}
      {...props}>
      <IconDisc icon={icon} tone={tone} size={28} />
      <View style={styles.texts}>
        {title ? <Text variant="strong">{title}</Text> : null}
        {text ? <Text variant="note">{text}</Text> : null}
        {children}
        {action ? (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}>
            <Text variant="strong" style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="arrow-right" size={18} />
          </Touchable>
        ) : null}
      </View>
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
  actionLabel: {flexShrink: 1, textDecorationLine: 'underline'},
}));

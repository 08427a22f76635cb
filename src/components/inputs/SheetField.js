import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Touchable from '@components/buttons/Touchable';
import Icon from '@components/icons/Icon';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import Field from './Field';
import useBoxStyles from './useBoxStyles';

/** A field that looks like an input and opens the sheet that `children` draws. */
export default function SheetField({
  ref,
  label,
  hint,
  error,
  invalid = Boolean(error),
  text,
  placeholder,
  icon,
  disabled,
  style,
  spokenLabel = label,
  children,
}) {
  const {t} = useTranslation();
  const box = useBoxStyles();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const shown = text || (placeholder ?? t('common.choose'));
  return (
    <Field ref={ref} label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={`${spokenLabel}: ${shown}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[
          box.box,
          styles.box,
          open && box.focused,
          invalid && box.invalid,
          disabled && box.disabled,
        ]}>
        <Text
          variant="input"
          color={text ? 'text' : 'placeholder'}
          numberOfLines={3}
          style={styles.text}>
          {shown}
        </Text>
        <Icon name={icon} size={20} color="placeholder" />
      </Touchable>
      {children({
        visible: open,
        onClose: () => setOpen(false),
        title: spokenLabel,
      })}
    </Field>
  );
}

const useStyles = makeStyles(({space}) => ({
  box: {gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm},
  text: {flex: 1},
}));

import {View, useWindowDimensions} from 'react-native';
import IconDisc from '@components/icons/IconDisc';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useAction from '@hooks/useAction';
import Sheet from './Sheet';
import SheetActions from './SheetActions';

// Below this height, at normal text size, the picture gives its room to what there is to read.
const ROOMY_HEIGHT = 600;

function Confirmation({
  onClose,
  onConfirm,
  icon = 'help',
  tone,
  title,
  text,
  list,
  children,
  ...actions
}) {
  const styles = useStyles();
  const {height, fontScale} = useWindowDimensions();
  const hasPicture = !children || height / fontScale >= ROOMY_HEIGHT;
  const {run, busy, error} = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet
      visible
      onClose={onClose}
      label={title}
      locked={busy}
      list={list}
      footer={
        <SheetActions
          {...actions}
          busy={busy}
          error={error}
          onCancel={onClose}
          onConfirm={run}
        />
      }>
      {hasPicture ? (
        <View style={styles.icon}>
          <IconDisc
            icon={icon}
            tone={tone ?? (actions.danger ? 'coral' : 'blue')}
            size={56}
          />
        </View>
      ) : null}
      <View style={styles.texts}>
        <Text variant="title" role="heading" aria-level={2} center>
          {title}
        </Text>
        {text ? (
          <Text color="secondary" center>
            {text}
          </Text>
        ) : null}
      </View>
      {children}
    </Sheet>
  );
}

/** Says what will happen. It closes once `onConfirm` resolves, and shows what that throws. */
export default function ConfirmSheet({visible, ...props}) {
  return visible ? <Confirmation {...props} /> : null;
}

const useStyles = makeStyles(({space}) => ({
  icon: {alignItems: 'center'},
  texts: {gap: space.xs},
}));

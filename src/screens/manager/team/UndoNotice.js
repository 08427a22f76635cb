import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Text from '@components/text/Text';
import useAction from '@hooks/useAction';
import {toast} from '@utils/toast';

/** Says that a person or a site is out of use, and brings it back. */
export default function UndoNotice({text, label, done, onUndo}) {
  const {run, busy, error} = useAction(async () => {
    await onUndo();
    toast.success(done);
  });
  return (
    <Card outlined>
      <Text variant="note">{text}</Text>
      <ErrorNotice error={error} />
      <Button
        kind="secondary"
        icon="restore"
        label={label}
        busy={busy}
        onPress={run}
      />
    </Card>
  );
}

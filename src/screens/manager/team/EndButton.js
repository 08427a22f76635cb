import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useState} from 'react';
import Button from '@components/buttons/Button';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {toast} from '@utils/toast';
import Consequences from './Consequences';

/** Takes a form's person or site out of use, after saying what follows. Unsaved edits keep the form open. */
export default function EndButton({label, lines, done, onEnd, ...sheet}) {
  const navigation = useNavigation();
  const {dirty} = useFormikContext();
  const [asking, setAsking] = useState(false);

  async function end() {
    await onEnd();
    toast.success(done);
    if (!dirty) navigation.goBack();
  }

  return (
    <>
      <Button
        kind="dangerOutline"
        icon={sheet.icon}
        label={label}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        {...sheet}
        danger
        visible={asking}
        onClose={() => setAsking(false)}
        onConfirm={end}>
        <Consequences lines={lines} />
      </ConfirmSheet>
    </>
  );
}

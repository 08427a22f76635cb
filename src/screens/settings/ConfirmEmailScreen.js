import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Text from '@components/text/Text';
import {useConfirmEmailMutation} from '@redux/endpoints/account';
import {useSavePersonMutation} from '@redux/endpoints/team';
import {selectMe} from '@redux/selectors';
import CodeEntry from '@screens/auth/CodeEntry';
import {toast} from '@utils/toast';

/** Takes the code that was mailed to a manager's own new `email`. */
export default function ConfirmEmailScreen({navigation, route}) {
  const {email, doubt} = route.params;
  const {t} = useTranslation();
  const me = useSelector(selectMe);
  const [savePerson] = useSavePersonMutation();
  const [confirmEmail] = useConfirmEmailMutation();

  if (!me) {
    return null;
  }

  async function confirm(code) {
    await confirmEmail({email, code}).unwrap();
    toast.success(t('auth.newEmail.done', {email}));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <CodeEntry
      email={email}
      doubt={doubt}
      onCode={confirm}
      onResend={() => savePerson({id: me.id, email})}>
      <Text variant="note" color="secondary" center>
        {t('auth.newEmail.until', {email: me.email})}
      </Text>
    </CodeEntry>
  );
}

import {useSelector} from 'react-redux';
import {useServices} from '@providers/RuntimeProvider';
import {useUpdateMeMutation} from '@redux/endpoints/account';
import {selectLanguage} from '@redux/selectors';

/** Starts the session that the server granted. Mail follows the language it was started in. */
export default function useSignIn() {
  const {session} = useServices();
  const locale = useSelector(selectLanguage);
  const [updateMe] = useUpdateMeMutation();

  return async function signIn(answer) {
    await session.signIn(answer);
    if (answer.user.locale !== locale) {
      updateMe({locale});
    }
  };
}

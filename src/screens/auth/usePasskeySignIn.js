import useAction from '@hooks/useAction';
import {useDevice} from '@providers/RuntimeProvider';
import {
  usePasskeyChallengeMutation,
  useVerifyPasskeyMutation,
} from '@redux/endpoints/auth';
import useSignIn from './useSignIn';

export default function usePasskeySignIn() {
  const {passkeys} = useDevice();
  const signIn = useSignIn();
  const [challenge] = usePasskeyChallengeMutation();
  const [verify] = useVerifyPasskeyMutation();

  return useAction(async () => {
    const response = await passkeys.get(await challenge().unwrap());
    if (response) {
      await signIn(await verify({response}).unwrap());
    }
  });
}

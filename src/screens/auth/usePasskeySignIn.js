import useAction from '@hooks/useAction';
import {useDevice, useServices} from '@providers/RuntimeProvider';
import {
  usePasskeyChallengeMutation,
  useVerifyPasskeyMutation,
} from '@redux/endpoints/auth';

export default function usePasskeySignIn() {
  const {info, passkeys} = useDevice();
  const {session} = useServices();
  const [challenge] = usePasskeyChallengeMutation();
  const [verify] = useVerifyPasskeyMutation();

  return useAction(async () => {
    const response = await passkeys.get(await challenge().unwrap());
    if (response) {
      await session.signIn(
        await verify({response, device: info.model}).unwrap(),
      );
    }
  });
}

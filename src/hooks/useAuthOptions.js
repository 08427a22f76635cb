import {useDevice} from '@providers/RuntimeProvider';
import {useAuthOptionsQuery} from '@redux/endpoints/auth';

/** The ways in that both this phone and the server are set up for. */
export default function useAuthOptions() {
  const {info, passkeys} = useDevice();
  const {data, error, refetch} = useAuthOptionsQuery(info.platform, {
    refetchOnFocus: true,
  });
  return {
    passkeys: Boolean(data?.passkeys) && passkeys.supported(),
    createOrg: Boolean(data?.createOrg),
    kiosks: Boolean(data?.kiosks),
    error: data ? undefined : error,
    retry: refetch,
  };
}

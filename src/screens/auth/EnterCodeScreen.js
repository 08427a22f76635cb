import {useState} from 'react';
import {useDevice, useServices} from '@providers/RuntimeProvider';
import {
  useCreateOrganisationMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
} from '@redux/endpoints/auth';
import CodeEntry from './CodeEntry';
import EmployerChoice from './EmployerChoice';

/** Takes `email`, any `doubt` about the mail, and the `organisation` if the code is to create one. */
export default function EnterCodeScreen({navigation, route}) {
  const {email, doubt, organisation} = route.params;
  const {session} = useServices();
  const {info} = useDevice();
  const [verifyCode] = useVerifyCodeMutation();
  const [requestCode] = useRequestCodeMutation();
  const [createOrganisation] = useCreateOrganisationMutation();
  // The right code, while its owner chooses between their employers.
  const [proved, setProved] = useState(null);

  async function signIn(fields) {
    const body = {
      email,
      device: info.model,
      signInOnly: !organisation,
      ...fields,
    };
    await session.signIn(await verifyCode(body).unwrap());
  }

  const check = code =>
    signIn({code}).catch(error => {
      if (error.code !== 'choose_employer') throw error;
      setProved({code, choices: error.details.choices});
    });

  return proved ? (
    <EmployerChoice
      choices={proved.choices}
      onChoose={userId => signIn({code: proved.code, userId})}
      onRestart={navigation.goBack}
    />
  ) : (
    <CodeEntry
      email={email}
      doubt={doubt}
      onCode={check}
      onResend={() =>
        organisation ? createOrganisation(organisation) : requestCode({email})
      }
    />
  );
}

import {useTranslation} from 'react-i18next';
import useSave from '@hooks/useSave';
import {useInviteMutation} from '@redux/endpoints/invitations';
import {toast} from '@utils/toast';

/** Whether an invitation is what stands between someone and their account. */
export const awaitsSignIn = ({active, email, neverSignedIn}) =>
  Boolean(active && email && neverSignedIn);

/** Gives `invite({userId, locale})`, which says what was sent and what wasn't. */
export default function useInvite() {
  const {t} = useTranslation();
  const [send] = useInviteMutation();
  const saveAndSync = useSave();

  return async body => {
    const answer = await saveAndSync(send(body));
    const said = Object.entries(answer)
      .filter(([, count]) => count > 0)
      .map(([outcome, count]) => t(`invitations.outcome.${outcome}`, {count}));
    const show = answer.invited > 0 ? toast.success : toast.info;
    show(said.join(' ') || t('invitations.outcome.nobody'));
  };
}

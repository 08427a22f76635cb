import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {selectTeam} from '@redux/teamSelectors';
import useInvite, {awaitsSignIn} from './useInvite';

/** Counts those who have never signed in, and invites them all. */
export default function InviteAllNotice() {
  const {t} = useTranslation();
  const waiting = useSelector(selectTeam).filter(awaitsSignIn);
  const invite = useInvite();
  const [asking, setAsking] = useState(false);
  const count = waiting.length;
  const uninvited = waiting.filter(({invitedAt}) => !invitedAt).length;

  return count === 0 ? null : (
    <>
      <Notice
        icon="email-outline"
        title={t('invitations.all.title', {count})}
        text={
          uninvited > 0 && t('invitations.all.uninvited', {count: uninvited})
        }
        action={{
          label: t(`invitations.all.${uninvited > 0 ? 'action' : 'again'}`, {
            count,
          }),
          onPress: () => setAsking(true),
        }}
      />
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        icon="email-outline"
        title={t('invitations.all.question', {count})}
        text={t('invitations.all.text')}
        confirmLabel={t('invitations.send')}
        onConfirm={() => invite({})}
      />
    </>
  );
}

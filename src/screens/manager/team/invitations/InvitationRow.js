import {LANGUAGES} from '@punchwell/rules/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/cards/ListRow';
import OptionsSheet from '@components/sheets/OptionsSheet';
import useAction from '@hooks/useAction';
import useFormats from '@hooks/useFormats';
import {toast} from '@utils/toast';
import useInvite from './useInvite';

/** When someone was last invited, and the way to invite them again, in either language. */
export default function InvitationRow({user: {id, email, invitedAt}}) {
  const {t} = useTranslation();
  const f = useFormats();
  const invite = useInvite();
  const [choosing, setChoosing] = useState(false);
  const {run, busy} = useAction(locale =>
    invite({userId: id, locale}).catch(toast.error),
  );
  const label = t(
    invitedAt ? 'invitations.one.again' : 'invitations.one.first',
  );

  return (
    <>
      <ListRow
        icon="email-outline"
        label={label}
        detail={
          invitedAt
            ? t('invitations.one.last', {
                date: f.date(invitedAt),
                time: f.time(invitedAt),
              })
            : t('invitations.one.never')
        }
        disabled={busy}
        onPress={() => setChoosing(true)}
      />
      <OptionsSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={label}
        options={LANGUAGES.map(value => ({
          value,
          icon: 'send-outline',
          label: t(`invitations.one.in.${value}`),
          detail: email,
        }))}
        onSelect={run}
      />
    </>
  );
}

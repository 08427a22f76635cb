import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ListRow from '@components/cards/ListRow';
import SwitchField from '@components/inputs/SwitchField';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {useUpdateMeMutation} from '@redux/endpoints/account';
import {toast} from '@utils/toast';

function summaryOf(topics, me) {
  const {length} = topics.filter(topic => me[topic]);
  if (length === 0) return 'none';
  return length === topics.length ? 'all' : 'some';
}

export default function MailRow({me, topics}) {
  const {t} = useTranslation();
  const [changes, setChanges] = useState(null);
  const [updateMe] = useUpdateMeMutation();

  async function save() {
    await updateMe(changes).unwrap();
    toast.success(t('settings.mail.saved'));
  }

  return (
    <>
      <ListRow
        icon="email-outline"
        label={t('settings.mail.title')}
        detail={t(`settings.mail.${summaryOf(topics, me)}`)}
        onPress={() => setChanges({})}
      />
      <ConfirmSheet
        visible={changes !== null}
        onClose={() => setChanges(null)}
        icon="email-outline"
        title={t('settings.mail.title')}
        text={t('settings.mail.text', {email: me.email})}
        confirmLabel={t('common.save')}
        onConfirm={save}>
        <View>
          {topics.map(topic => (
            <SwitchField
              key={topic}
              label={t(`settings.mail.${topic}.label`)}
              hint={t(`settings.mail.${topic}.hint`)}
              value={changes?.[topic] ?? me[topic]}
              onChange={isOn => setChanges({...changes, [topic]: isOn})}
            />
          ))}
        </View>
      </ConfirmSheet>
    </>
  );
}

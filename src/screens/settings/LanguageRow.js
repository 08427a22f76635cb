import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/cards/ListRow';
import LanguageSheet from '@components/sheets/LanguageSheet';
import {useUpdateMeMutation} from '@redux/endpoints/account';
import {toast} from '@utils/toast';

export default function LanguageRow() {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const [updateMe] = useUpdateMeMutation();

  async function saveForMail(locale) {
    const {error} = await updateMe({locale});
    if (error) {
      toast.info(t('settings.languageNotSaved', {lng: locale}));
    }
  }

  return (
    <>
      <ListRow
        icon="translate"
        label={t('common.language')}
        detail={t('common.languageName')}
        onPress={() => setOpen(true)}
      />
      <LanguageSheet
        visible={open}
        onClose={() => setOpen(false)}
        onChosen={saveForMail}
      />
    </>
  );
}

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/cards/ListRow';
import LanguageSheet from '@components/sheets/LanguageSheet';

export default function LanguageRow() {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="translate"
        label={t('common.language')}
        detail={t('common.languageName')}
        onPress={() => setOpen(true)}
      />
      <LanguageSheet visible={open} onClose={() => setOpen(false)} />
    </>
  );
}

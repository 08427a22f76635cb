import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/cards/ListRow';
import NewConsentSheet from '@components/sheets/NewConsentSheet';

export default function NewConsentRow() {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="face-recognition"
        label={t('face.renew.title')}
        detail={t('face.renew.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <NewConsentSheet onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}

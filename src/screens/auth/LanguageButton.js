import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import LanguageSheet from '@components/sheets/LanguageSheet';

export default function LanguageButton({style}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const name = t('common.languageName');
  return (
    <>
      <Button
        kind="link"
        icon="translate"
        label={name}
        aria-label={`${t('common.language')}: ${name}`}
        onPress={() => setOpen(true)}
        style={style}
      />
      <LanguageSheet visible={open} onClose={() => setOpen(false)} />
    </>
  );
}

import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/cards/ListRow';
import {ROUTES} from '@constants/routes';
import {useServices} from '@providers/RuntimeProvider';
import ErasureSheet from './ErasureSheet';
import {SCOPE_ICONS} from './looks';

/** Erases `face` data or `location` history, and opens the receipt. */
export default function EraseRow({scope}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {privacy} = useServices();
  const [open, setOpen] = useState(false);

  async function erase() {
    const receipt = await privacy.erase(scope);
    navigation.navigate(ROUTES.DELETION_RECEIPT, {receipt, isNew: true});
  }

  return (
    <>
      <ListRow
        icon={SCOPE_ICONS[scope]}
        label={t(`privacy.erasures.${scope}.action`)}
        detail={t(`privacy.erasures.${scope}.detail`)}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <ErasureSheet
          scope={scope}
          onConfirm={erase}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}
